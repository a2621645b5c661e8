import { Stack } from 'expo-router';

import { STACK_OPTIONS } from './navigationOptions';
import { renderScreenLayout } from './renderScreenLayout';

export function GroupLayout({ firstRouteName }: { firstRouteName: string }) {
  return (
    <Stack screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name={firstRouteName} />
    </Stack>
  );
}
