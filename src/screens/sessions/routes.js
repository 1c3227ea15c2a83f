export const PLAYER_ROUTES = [];
export const PROGRAMME_ROUTES = [];
