import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

/**
 * @typedef {object} DeviceService
 * @property {() => string} createUuid
 * @property {() => string | null} getRegionCode ISO 3166 code of the device's region setting.
 */

/** @type {DeviceService} */
export const device = {
  createUuid: () => randomUUID(),
  getRegionCode: () => getLocales()[0].regionCode,
};
