export function ReleaseCard() {
  return null;
}
