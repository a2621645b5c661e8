import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test('resolves with true when an app opens the URL', async () => {
  openURL.mockResolvedValue(true);

  expect(await links.openUrl('tel:+919000000001')).toBe(true);
  expect(openURL).toHaveBeenCalledWith('tel:+919000000001');
});

test('resolves with false when no app handles the scheme', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await links.openUrl('whatsapp://send?phone=919000000001')).toBe(false);
});

test('a rejected call is cancelled on an iPhone, and unavailable on Android', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL: tel:+919000000001'));

  expect(await links.openDialer('tel:+919000000001')).toBe(
    Platform.select({ ios: 'cancelled', android: 'unavailable' }),
  );
});
