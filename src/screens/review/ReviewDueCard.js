export function ReviewDueCard() {
  return null;
}
