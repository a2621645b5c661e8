import type { ReactNode } from 'react';

import { LanguageBoundary } from './LanguageBoundary';
import { ScreenViewProvider } from './viewProviders';

/** A navigator's `screenLayout`. A route group is a nested navigator, which must keep its history. */
export function renderScreenLayout(screen: { route: { name: string }; children: ReactNode }) {
  if (screen.route.name.startsWith('(')) return <>{screen.children}</>;
  return (
    <ScreenViewProvider>
      <LanguageBoundary>{screen.children}</LanguageBoundary>
    </ScreenViewProvider>
  );
}
