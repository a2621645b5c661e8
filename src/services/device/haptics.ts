import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticService } from '../interfaces';
import { reportError } from './errors/reportError';

export const haptics: HapticService = {
  playSaveFeedback() {
    impactAsync(ImpactFeedbackStyle.Light).catch((error) => reportError('playSaveFeedback', error));
  },
};
