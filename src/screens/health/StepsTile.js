export function StepsTile() {
  return null;
}
