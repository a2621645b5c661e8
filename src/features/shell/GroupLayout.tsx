import { Stack } from 'expo-router';

import { renderScreenLayout } from './LanguageBoundary';
import { STACK_OPTIONS } from './navigationOptions';

export function GroupLayout({ firstRouteName }: { firstRouteName: string }) {
  return (
    <Stack screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name={firstRouteName} />
    </Stack>
  );
}
