import { Linking, Platform } from 'react-native';

import { billing } from './billing';

const openURL = jest.mocked(Linking.openURL);

afterEach(() => {
  jest.restoreAllMocks();
  openURL.mockReset();
});

test.each(['getOffer', 'subscribe', 'restore'] as const)(
  '%s rejects because there is no store adapter',
  async method => {
    await expect(billing[method]()).rejects.toThrow('no store adapter');
  },
);

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
] as const)('openManage on %s opens %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await billing.openManage();

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('openManage rejects when no app handles the URL', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(billing.openManage()).rejects.toThrow('Unable to open URL');
});
