export function WaterTile() {
  return null;
}
