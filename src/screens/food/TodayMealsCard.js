export function TodayMealsCard() {
  return null;
}
