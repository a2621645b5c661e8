import { Stack } from 'expo-router';

import { STACK_OPTIONS } from './navigationOptions';

export function GroupLayout({ firstRouteName }: { firstRouteName: string }) {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name={firstRouteName} />
    </Stack>
  );
}
