/* On a phone, a multiline TextInput grows with its text. A textarea otherwise has a fixed height. */
textarea {
  field-sizing: content;
}
