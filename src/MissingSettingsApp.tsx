import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState, Header, Screen, Text } from './components';
import { t } from './i18n';
import { fontAssets, ThemeProvider } from './theme';

/** Mounted in place of the app when the build lacks a setting. */
export function MissingSettingsApp({ variableNames }: { variableNames: string[] }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => hideSplashScreen(), []);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider colorScheme={colorScheme}>
        <Screen header={<Header title={t('shell:appName')} />}>
          <EmptyState
            illustration="cloud"
            title={t('shell:missingSettings.title')}
            message={t('shell:missingSettings.message')}
          >
            {variableNames.map((variableName) => (
              <Text key={variableName} variant="bodyStrong" align="center">
                {variableName}
              </Text>
            ))}
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
