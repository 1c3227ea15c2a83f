export function WorkoutCard() {
  return null;
}
