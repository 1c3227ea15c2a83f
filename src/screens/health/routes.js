export const HEALTH_ENTRY_ROUTES = [];
export const HEALTH_SETTINGS_ROUTES = [];
