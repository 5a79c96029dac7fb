import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

afterEach(() => {
  jest.restoreAllMocks();
});

test('shareText shares the text as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Revisa la batería');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Revisa la batería' });
});

test.each(['sharedAction', 'dismissedAction'] as const)(
  'shareText resolves after %s',
  async action => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    await expect(sharing.shareText('Texto')).resolves.toBeUndefined();
  },
);

test('shareText rejects when the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Activity failed'));

  await expect(sharing.shareText('Texto')).rejects.toThrow('Activity failed');
});

test('copyText writes the text to the clipboard', () => {
  sharing.copyText('Vendo bicicleta');

  expect(Clipboard.setString).toHaveBeenCalledWith('Vendo bicicleta');
});
