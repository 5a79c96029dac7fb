import { Linking, Platform } from 'react-native';

import { links } from './links';

const openURL = jest.mocked(Linking.openURL);
const openSettings = jest.mocked(Linking.openSettings);

afterEach(() => {
  jest.restoreAllMocks();
  openURL.mockReset();
  openSettings.mockReset();
});

test.each([
  ['112', 'tel:112'],
  ['+34 900 000 000', 'tel:+34900000000'],
])('dialNumber(%j) opens %s', async (phoneNumber, expectedUrl) => {
  await links.dialNumber(phoneNumber);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('dialNumber rejects on a device without a dialer', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.dialNumber('112')).rejects.toThrow('Unable to open URL');
});

test.each([
  ['ios', 'https://maps.apple.com/?q=cl%C3%ADnica%2024%20h'],
  ['android', 'geo:0,0?q=cl%C3%ADnica%2024%20h'],
] as const)('searchMaps on %s opens %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.searchMaps('clínica 24 h');

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('searchMaps rejects on a device without a maps app', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.searchMaps('taller')).rejects.toThrow(
    'Unable to open URL',
  );
});

test("openSettings opens the app's system settings", async () => {
  await links.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('openSettings rejects when the settings cannot be opened', async () => {
  openSettings.mockRejectedValue(new Error('Unable to open app settings'));

  await expect(links.openSettings()).rejects.toThrow('app settings');
});
