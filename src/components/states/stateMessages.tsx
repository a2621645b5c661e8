import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { navigateBack } from '../layout/navigateBack';
import { EmptyState } from './EmptyState';

const backAction = { label: 'Go back', onPress: navigateBack, variant: 'primary' } as const;

interface NoMatchesStateProps {
  /** The search text, when there is one. */
  query?: string;
  message?: string;
  clearLabel?: string;
  onClear: () => void;
  /** Further buttons, such as the matches in other tabs. */
  children?: ReactNode;
}

export function NoMatchesState({
  query,
  message,
  clearLabel,
  onClear,
  children,
}: NoMatchesStateProps) {
  const searchText = query?.trim();
  const defaultMessage = searchText
    ? `Nothing here matches “${searchText}”.`
    : 'Nothing here matches these filters.';
  const label = clearLabel ?? (searchText ? 'Clear search' : 'Clear filters');
  return (
    <EmptyState
      illustration="search"
      title="No matches"
      message={message ?? defaultMessage}
      secondaryAction={{ label, onPress: onClear }}
    >
      {children}
    </EmptyState>
  );
}

interface StateTextProps {
  title?: string;
  message?: string;
}

export function ErrorState({
  title = 'Could not load this',
  message = 'Check your internet connection and try again.',
  onRetry,
}: StateTextProps & { onRetry: () => unknown }) {
  const action = { label: 'Retry', icon: RefreshCw, onPress: onRetry, variant: 'primary' } as const;
  return <EmptyState illustration="cloud" title={title} message={message} action={action} />;
}

export function NotFoundState({
  title = 'Not found',
  message = 'It may have been deleted on another phone, or the link is out of date.',
}: StateTextProps) {
  return <EmptyState illustration="search" title={title} message={message} action={backAction} />;
}

export function NotPermittedState() {
  return (
    <EmptyState
      illustration="lock"
      title="You do not have access"
      message="Ask the owner of this library to give you permission."
      action={backAction}
    />
  );
}
