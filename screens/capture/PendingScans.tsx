export function PendingScans() {
  return null;
}
