export function MealLogPhoto() {
  return null;
}
