import { impactAsync } from 'expo-haptics';

import { reportError } from './errors/reportError';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('./errors/reportError');

test('a save plays a light impact', () => {
  impactAsync.mockResolvedValue(undefined);

  haptics.playSaveFeedback();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a failed impact is reported and not thrown', async () => {
  const error = new Error('No vibrator');
  impactAsync.mockRejectedValue(error);

  haptics.playSaveFeedback();
  await new Promise(setImmediate);

  expect(reportError).toHaveBeenCalledWith('playSaveFeedback', error);
});
