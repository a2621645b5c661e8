import { openSettings, openURL } from 'expo-linking';

import type { LinkService } from '../interfaces';

export const links: LinkService = {
  // `canOpenURL` answers false for any scheme that the manifest does not list, so it is not asked.
  openUrl: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings,
};
