export function HealthDataRow() {
  return null;
}
