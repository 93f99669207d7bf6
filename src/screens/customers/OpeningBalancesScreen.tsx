export function OpeningBalancesScreen() {
  return null;
}
