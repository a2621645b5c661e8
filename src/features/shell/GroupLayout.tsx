import { Stack } from 'expo-router';

import { useStackOptions } from './useStackOptions';

export function GroupLayout({ firstRouteName }: { firstRouteName: string }) {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name={firstRouteName} />
    </Stack>
  );
}
