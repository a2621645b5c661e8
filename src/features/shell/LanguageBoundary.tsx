import { Fragment, type ReactNode } from 'react';

import { useLanguage } from '../../hooks/useLanguage';

/** Remounts its children when the language changes, since React Compiler caches what `t` returned. */
export function LanguageBoundary({ children }: { children: ReactNode }) {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}
