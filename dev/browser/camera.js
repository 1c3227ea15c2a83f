export function createBrowserCamera() {
  return {};
}
