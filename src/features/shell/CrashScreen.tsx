import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ErrorState, Header, Screen } from '../../components';
import { useServices } from '../../hooks/useServices';
import { ThemeProvider } from '../../theme';

/** Replaces the root layout, and with it every provider, after an uncaught render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useServices();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    SplashScreen.hide();
    reportError('render', error);
  }, [error, reportError]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <Screen header={<Header title="Baithak" />}>
        <ErrorState
          title="Something went wrong"
          message="Everything that you saved is safe on this phone. Try again, and restart the app if this comes back."
          onRetry={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
