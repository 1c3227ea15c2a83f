export const QUICK_LOG_ROUTES = [];
