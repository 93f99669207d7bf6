export function ShopDetailsSetting() {
  return null;
}
