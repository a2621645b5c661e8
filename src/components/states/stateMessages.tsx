import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { navigateBack } from '../../hooks/navigateBack';
import { t } from '../../i18n';
import { EmptyState } from './EmptyState';

function getBackAction() {
  return { label: t('components:goBack'), onPress: navigateBack, variant: 'primary' } as const;
}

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
    ? t('components:noMatches.search', { query: searchText })
    : t('components:noMatches.filters');
  const label =
    clearLabel ?? (searchText ? t('components:clearSearch') : t('components:clearFilters'));
  return (
    <EmptyState
      illustration="search"
      title={t('components:noMatches.title')}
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
  title,
  message,
  onRetry,
}: StateTextProps & { onRetry: () => unknown }) {
  const action = {
    label: t('common:retry'),
    icon: RefreshCw,
    onPress: onRetry,
    variant: 'primary',
  } as const;
  return (
    <EmptyState
      illustration="cloud"
      title={title ?? t('components:error.title')}
      message={message ?? t('components:error.message')}
      action={action}
    />
  );
}

export function NotFoundState({ title, message }: StateTextProps) {
  return (
    <EmptyState
      illustration="search"
      title={title ?? t('components:notFound.title')}
      message={message ?? t('components:notFound.message')}
      action={getBackAction()}
    />
  );
}

export function NotPermittedState() {
  return (
    <EmptyState
      illustration="lock"
      title={t('components:notPermitted.title')}
      message={t('components:notPermitted.message')}
      action={getBackAction()}
    />
  );
}
