/** @typedef {{ now: () => number }} Clock */

/** @type {Clock} */
export const clock = { now: () => Date.now() };
