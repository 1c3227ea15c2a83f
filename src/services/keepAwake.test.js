import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('setEnabled deactivates the tag that it activated', async () => {
  await keepAwake.setEnabled(true);
  await keepAwake.setEnabled(false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['session']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['session']]);
});
