import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ErrorState, Header, Screen } from '../../components';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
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
      <Screen header={<Header title={t('shell:appName')} />}>
        <ErrorState
          title={t('shell:crash.title')}
          message={t('shell:crash.message')}
          onRetry={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
