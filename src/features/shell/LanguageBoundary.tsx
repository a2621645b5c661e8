import { Fragment, type ReactNode } from 'react';

import { useLanguage } from '../../hooks/useLanguage';

/** Remounts its children when the language changes, since React Compiler caches what `t` returned. */
export function LanguageBoundary({ children }: { children: ReactNode }) {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}

/** A navigator's `screenLayout`. A route group is a nested navigator, which must keep its history. */
export function renderScreenLayout(screen: { route: { name: string }; children: ReactNode }) {
  const isRouteGroup = screen.route.name.startsWith('(');
  return isRouteGroup ? (
    <>{screen.children}</>
  ) : (
    <LanguageBoundary>{screen.children}</LanguageBoundary>
  );
}
