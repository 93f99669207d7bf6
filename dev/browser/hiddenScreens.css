/*
 * On a phone, a screen below another keeps its layout. React Navigation gives it `display: none`
 * in a browser, where FlashList then measures every row as empty and mounts the whole ledger.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
