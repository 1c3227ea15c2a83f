export function startSessionListeners() {}
