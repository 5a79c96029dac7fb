import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async shareText(text) {
    // The result is discarded: Android reports a dismissal as `sharedAction`.
    await Share.share({ message: text });
  },

  copyText(text) {
    Clipboard.setString(text);
  },
};
