export function SettingsGroup() {
  return null;
}
