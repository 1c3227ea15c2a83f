import { SCHEMA_VERSION_KEY } from './keys';

/**
 * The migration at index N upgrades storage from version N + 1. Each must be safe to repeat,
 * because the app can be killed before the new version is stored.
 * @type {((storage: import('services/storage').StorageService) => Promise<void>)[]}
 */
const MIGRATIONS = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Runs the `migrations` after `storedVersion`, storing each version once it is reached. */
export async function migrateStorage(storage, storedVersion, migrations = MIGRATIONS) {
  const latestVersion = migrations.length + 1;
  if (!Number.isInteger(storedVersion) || storedVersion < 1 || storedVersion > latestVersion) {
    throw new Error(`storedVersion is ${storedVersion}, expected 1 to ${latestVersion}`);
  }
  for (let version = storedVersion; version < latestVersion; version += 1) {
    await migrations[version - 1](storage);
    await storage.writeItem(SCHEMA_VERSION_KEY, String(version + 1));
  }
}
