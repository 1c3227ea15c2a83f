export function startFastingListeners() {}
