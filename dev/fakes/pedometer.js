export function createFakePedometer() {
  return {};
}
