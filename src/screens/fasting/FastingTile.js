export function FastingTile() {
  return null;
}
