export function ShopDetailsScreen() {
  return null;
}
