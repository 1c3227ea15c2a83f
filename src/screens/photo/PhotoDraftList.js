export function PhotoDraftList() {
  return null;
}
