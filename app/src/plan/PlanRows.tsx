export function PlanRows(): null {
  return null;
}
