import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from '../interfaces';
import { reportError } from './errors/reportError';

export const appearance: AppearanceService = {
  setTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
  setWindowColor(color) {
    setBackgroundColorAsync(color).catch((error) => reportError('setWindowColor', error));
  },
};
