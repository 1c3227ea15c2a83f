export const FASTING_ROUTES = [];
