import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkService } from '../interfaces';

/** `canOpenURL` answers false for any scheme that the manifest does not list, so it is not asked. */
function openUrl(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}

export const links: LinkService = {
  openUrl,
  async openDialer(url) {
    if (await openUrl(url)) return 'opened';
    // `openURL` rejects alike without a dialer and for a cancelled prompt. Every iPhone has one.
    return Platform.OS === 'ios' && !Platform.isPad ? 'cancelled' : 'unavailable';
  },
  openSettings,
};
