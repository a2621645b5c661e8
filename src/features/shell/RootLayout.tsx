import { useFonts } from 'expo-font';
import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { DoubleTapShield, FeedbackProvider } from '../../components';
import { useDevanagariFonts } from '../../hooks/useDevanagariFonts';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/useSession';
import { TodayContext, useClockDate } from '../../hooks/useToday';
import { createSession } from '../../session';
import { fontAssets, ThemeProvider } from '../../theme';
import { NAVIGATION_THEMES } from './navigationOptions';
import { RootNavigator } from './RootNavigator';
import { ServerQueryProvider } from './ServerQueryProvider';
import { useAppColorScheme } from './useAppColorScheme';
import { LibraryViewProvider } from './viewProviders';

// The splash screen stays until the stored theme is known, so the wrong theme never flashes.
SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  useEffect(() => session.startSession(), [session]);

  const today = useClockDate(services.clock);
  const colorScheme = useAppColorScheme(session);
  const isSessionLoaded = useStore(session.store, (state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isHindi = useLanguage() === 'hi';
  const isHindiFontPending = useDevanagariFonts(isHindi) === 'pending' && isHindi;
  // A later change of language must not unmount the navigator while its fonts load.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && isSessionLoaded && (areFontsLoaded || fontError) && !isHindiFontPending) {
    setIsReady(true);
  }

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>
        <SessionContext value={session}>
          <TodayContext value={today}>
            <ThemeProvider colorScheme={colorScheme}>
              <ServerQueryProvider>
                <LibraryViewProvider>
                  <FeedbackProvider>
                    <NavigationThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
                      <RootNavigator />
                    </NavigationThemeProvider>
                  </FeedbackProvider>
                </LibraryViewProvider>
              </ServerQueryProvider>
              <services.datePicker.Host />
            </ThemeProvider>
          </TodayContext>
        </SessionContext>
      </KeyboardProvider>
      <DoubleTapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
