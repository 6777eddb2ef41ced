export function BillingControls() {
  return null;
}
