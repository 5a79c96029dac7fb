import { Linking, Platform } from 'react-native';

import type { Links } from '../links';

// `canOpenURL` is not used: it needs each scheme declared in the native
// projects, and `openURL` already rejects when no app handles the URL.
export const links: Links = {
  async dialNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/\s/g, '')}`);
  },

  async searchMaps(query) {
    const baseUrl =
      Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
    await Linking.openURL(`${baseUrl}?q=${encodeURIComponent(query)}`);
  },

  async openSettings() {
    await Linking.openSettings();
  },
};
