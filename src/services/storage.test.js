import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  await storage.writeItem('state/sync', '{}');
});

test('reads what it wrote', async () => {
  expect(await storage.readItem('state/sync')).toBe('{}');
});

test('does not list the keys of other libraries', async () => {
  await AsyncStorage.setItem('library-cache', '1');

  expect(await storage.listKeys()).toEqual(['state/sync']);
});

test('reads a removed item as null', async () => {
  await storage.removeItems(['state/sync']);

  expect(await storage.readItem('state/sync')).toBeNull();
});
