/** @typedef {'available' | 'updateRequired' | 'unavailable'} HealthAvailability */

/** @typedef {{ startDate: string, endDate: string }} DateRange Local dates, both inclusive. */

/** @typedef {{ date: string, value: number }} HealthReading */

/**
 * Read-only access to the phone's health store. Readings are sorted by time, oldest first.
 * @typedef {object} HealthService
 * @property {string} name The store's name as users know it.
 * @property {string} settingsInstructions What she does in the screen that `openSettings` opens.
 * @property {() => Promise<HealthAvailability>} getAvailability
 * @property {() => Promise<void>} requestPermissions Shows the system's prompt, if it still may.
 * @property {() => Promise<{ steps: boolean, weight: boolean }>} getPermissions False only for a type that is known to be denied.
 * @property {(range: DateRange) => Promise<HealthReading[]>} readSteps De-duplicated daily totals. A day without data is absent or 0.
 * @property {(range: DateRange) => Promise<HealthReading[]>} readWeights Every measurement, in kilograms.
 * @property {() => Promise<void>} openSettings Opens the store's permissions, or its update page when an update is required.
 */

export {};
