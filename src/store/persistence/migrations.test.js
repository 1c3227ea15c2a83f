import { createFakeStorage } from '../../../dev/fakes/storage';
import { migrateStorage } from './migrations';

test('runs only the migrations after the stored version, in order', async () => {
  const reachedVersions = [];
  const migrations = [2, 3, 4].map((version) => async () => reachedVersions.push(version));

  await migrateStorage(createFakeStorage(), 2, migrations);

  expect(reachedVersions).toEqual([3, 4]);
});

test('a failed migration leaves the last completed version', async () => {
  const storage = createFakeStorage();
  const migrations = [async () => {}, () => Promise.reject(new Error('migration failed'))];

  await expect(migrateStorage(storage, 1, migrations)).rejects.toThrow('migration failed');

  expect(storage.items.get('schemaVersion')).toBe('2');
});

test('refuses storage from a newer release', async () => {
  await expect(migrateStorage(createFakeStorage(), 2, [])).rejects.toThrow('storedVersion is 2');
});
