import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { billing } from './billing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  '%s reports the store as unavailable',
  async (methodName) => {
    await expect(billing[methodName]()).rejects.toMatchObject({ code: 'store_unavailable' });
  },
);

test('openManagement opens the subscription page of the platform’s store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { launcher, expectedArguments } = Platform.select({
    ios: { launcher: openUrl, expectedArguments: ['https://apps.apple.com/account/subscriptions'] },
    android: {
      launcher: startActivityAsync,
      expectedArguments: [
        'android.intent.action.VIEW',
        {
          data: 'https://play.google.com/store/account/subscriptions?sku=monthly&package=app.midstride.mobile',
        },
      ],
    },
  });

  await billing.openManagement('monthly');

  expect(launcher).toHaveBeenCalledWith(...expectedArguments);
});
