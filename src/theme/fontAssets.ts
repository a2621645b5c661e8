import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { Fraunces_900Black } from '@expo-google-fonts/fraunces/900Black';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';

import { fontFamilies } from './typography';

/** The argument of `useFonts`. */
export const fontAssets = {
  [fontFamilies.displayBlack]: Fraunces_900Black,
  [fontFamilies.display]: Fraunces_700Bold,
  [fontFamilies.regular]: WorkSans_400Regular,
  [fontFamilies.medium]: WorkSans_500Medium,
  [fontFamilies.semiBold]: WorkSans_600SemiBold,
};
