export const WATER_ROUTES = [];
