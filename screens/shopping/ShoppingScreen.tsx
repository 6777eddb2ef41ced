export function ShoppingScreen() {
  return null;
}
