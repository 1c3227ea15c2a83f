export function startHealthListeners() {}
