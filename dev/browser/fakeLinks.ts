import type { LinkService } from '../../src/services/interfaces';

/** Shows each link and follows none, so that demo data never reaches an outside host. */
export const fakeLinks: LinkService = {
  async openUrl(url) {
    const { openedUrls, unhandledSchemes } = window.fakeDevice;
    if (unhandledSchemes.some((scheme) => url.startsWith(`${scheme}:`))) return false;
    openedUrls.push(url);
    window.alert(`A phone would open:\n\n${decodeURIComponent(url)}`);
    return true;
  },

  openDialer: async (url) => ((await fakeLinks.openUrl(url)) ? 'opened' : 'unavailable'),

  async openSettings() {
    window.fakeDevice.settingsOpenCount += 1;
    window.alert('A phone would open the app settings.');
  },
};
