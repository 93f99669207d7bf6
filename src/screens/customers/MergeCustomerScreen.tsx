export function MergeCustomerScreen() {
  return null;
}
