export function FoodScreen() {
  return null;
}
