export function PlanSettings() {
  return null;
}
