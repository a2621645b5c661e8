import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { Fraunces_900Black } from '@expo-google-fonts/fraunces/900Black';
import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_500Medium } from '@expo-google-fonts/mukta/500Medium';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { NotoSerifDevanagari_700Bold } from '@expo-google-fonts/noto-serif-devanagari/700Bold';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';

import { devanagariFamilies, fontFamilies } from './typography';

/** The argument of `useFonts`. */
export const fontAssets = {
  [fontFamilies.displayBlack]: Fraunces_900Black,
  [fontFamilies.display]: Fraunces_700Bold,
  [fontFamilies.regular]: WorkSans_400Regular,
  [fontFamilies.medium]: WorkSans_500Medium,
  [fontFamilies.semiBold]: WorkSans_600SemiBold,
};

export const devanagariFontAssets = {
  [devanagariFamilies.display]: NotoSerifDevanagari_700Bold,
  [devanagariFamilies.regular]: Mukta_400Regular,
  [devanagariFamilies.medium]: Mukta_500Medium,
  [devanagariFamilies.semiBold]: Mukta_600SemiBold,
};
