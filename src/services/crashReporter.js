/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} reportError
 * @property {(routeName: string) => void} recordNavigation
 */

/** @returns {CrashReporter} */
export function createCrashReporter() {
  return { reportError() {}, recordNavigation() {} };
}
