export function AccountControls() {
  return null;
}
