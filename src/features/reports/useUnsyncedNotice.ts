import { MUTATIONS } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { useSyncState } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { QueueEntry } from '../../sync';
import type { ReportKind } from './report';

function canAffectReport(entry: QueueEntry, kind: ReportKind): boolean {
  const { permission } = MUTATIONS[entry.type];
  if (kind === 'expenses') return permission === 'expenses';
  return permission !== 'expenses' && permission !== 'templates';
}

/** Reads the queue and not the report's rows, because a pending deletion leaves no row behind. */
export function useUnsyncedNotice(kind: ReportKind): string | null {
  const { libraryId } = useMember();
  const hasPendingEntry = useSyncState(({ queues }) =>
    queues[libraryId]?.pendingEntries.some((entry) => canAffectReport(entry, kind)),
  );
  return hasPendingEntry ? t('reports:unsyncedNotice') : null;
}
