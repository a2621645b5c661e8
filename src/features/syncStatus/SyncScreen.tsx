import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Divider,
  EmptyState,
  Footer,
  Header,
  ListRow,
  Screen,
  ScreenList,
  SectionLabel,
} from '../../components';
import {
  eraseEntryDetails,
  findErasedStudents,
  formatInteger,
  joinDetails,
  type LibraryView,
} from '../../domain';
import { openCollectSheet } from '../../hooks/studentSheets';
import { useServices } from '../../hooks/useServices';
import { useAccount, useAccountState, useSyncState } from '../../hooks/useSession';
import { findOtherFailedLibraryId } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { describeRejection, formatInstant, t } from '../../i18n';
import type { QueueEntry, QueueState, RejectedEntry } from '../../sync';
import { spacing } from '../../theme';
import { PayerSheet } from '../rejectedPayments/PayerSheet';
import { CorrectionSheets } from './CorrectionSheets';
import { describeQueueEntry } from './describeQueueEntry';
import { getMutationIcon } from './entryIcons';
import { RejectedEntryCard } from './RejectedEntryCard';
import { SyncProblems } from './SyncProblems';

type SyncRow =
  | { kind: 'rejectedLabel' | 'pendingLabel'; key: string; entryCount: number }
  | { kind: 'rejected'; key: string; rejectedEntry: RejectedEntry }
  | { kind: 'pending'; key: string; entry: QueueEntry };

function listSyncRows(
  { rejectedEntries, pendingEntries }: QueueState,
  view: LibraryView | null,
): SyncRow[] {
  // A stored entry keeps its details until the server has confirmed the erasure.
  const erasedStudents = view && findErasedStudents(view, rejectedEntries);
  const rows: SyncRow[] = [];
  if (rejectedEntries.length > 0)
    rows.push({ kind: 'rejectedLabel', key: 'rejected', entryCount: rejectedEntries.length });
  for (const { entry: storedEntry, rejection } of rejectedEntries) {
    const entry = erasedStudents?.has(storedEntry) ? eraseEntryDetails(storedEntry) : storedEntry;
    rows.push({ kind: 'rejected', key: entry.mutationId, rejectedEntry: { entry, rejection } });
  }
  if (pendingEntries.length > 0)
    rows.push({ kind: 'pendingLabel', key: 'pending', entryCount: pendingEntries.length });
  for (const entry of pendingEntries) rows.push({ kind: 'pending', key: entry.mutationId, entry });
  return rows;
}

/** Shows the queue of `requestedLibraryId`, or else of the open library. */
export function SyncScreen({ requestedLibraryId }: { requestedLibraryId?: string }) {
  const { reportError } = useServices();
  const { sync } = useAccount();
  const today = useToday();
  const state = useSyncState((syncState) => syncState);
  const libraryId = requestedLibraryId ?? state.openLibrary?.libraryId ?? '';
  const member = useAccountState(({ members }) =>
    members?.find((candidate) => candidate.libraryId === libraryId),
  );
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [correctedEntry, setCorrectedEntry] = useState<RejectedEntry | null>(null);
  const [payerlessEntry, setPayerlessEntry] = useState<QueueEntry | null>(null);

  const queue = state.queues[libraryId];
  const openLibrary = state.openLibrary?.libraryId === libraryId ? state.openLibrary : null;
  const view = openLibrary?.status === 'ready' ? openLibrary.view : null;
  const lastSyncedAtMs = openLibrary?.lastSyncedAtMs;
  const rejectedEntries = queue?.rejectedEntries ?? [];
  const rejectedIds = rejectedEntries.map(({ entry }) => entry.mutationId);
  const hasUnlistedEntries = Boolean(
    queue?.unreadableValueCount ||
    queue?.sendStatus === 'updateRequired' ||
    findOtherFailedLibraryId(state.queues, libraryId),
  );

  async function updateEntries(
    operation: 'resendRejectedEntries' | 'discardRejectedEntries',
    mutationIds: string[],
  ) {
    setFailureMessage(null);
    try {
      const result = await sync[operation](libraryId, mutationIds);
      if (result && !result.isAccepted)
        setFailureMessage(describeRejection(result.rejection, view, today));
    } catch (error) {
      reportError(operation, error);
      setFailureMessage(t('shell:storageFailure'));
    }
  }

  function renderRow({ item: row }: { item: SyncRow }) {
    switch (row.kind) {
      case 'rejectedLabel': {
        const resendButton = (
          <Button
            compact
            variant="text"
            label={t('syncStatus:sendAllAgain')}
            onPress={() => updateEntries('resendRejectedEntries', rejectedIds)}
          />
        );
        return (
          <View style={styles.block}>
            <SectionLabel tone="error" trailing={row.entryCount > 1 && resendButton}>
              {joinDetails([t('syncStatus:notSaved'), formatInteger(row.entryCount)])}
            </SectionLabel>
          </View>
        );
      }
      case 'rejected':
        return (
          <View style={styles.block}>
            <RejectedEntryCard
              rejectedEntry={row.rejectedEntry}
              rejectedEntries={rejectedEntries}
              library={view && member ? { view, member, rejectedEntries } : null}
              onPickPayer={() => setPayerlessEntry(row.rejectedEntry.entry)}
              onOpenSheet={() => setCorrectedEntry(row.rejectedEntry)}
              onResend={() => updateEntries('resendRejectedEntries', [row.key])}
              onDiscard={() => updateEntries('discardRejectedEntries', [row.key])}
            />
          </View>
        );
      case 'pendingLabel':
        return (
          <SectionLabel>
            {joinDetails([t('syncStatus:waiting'), formatInteger(row.entryCount)])}
          </SectionLabel>
        );
      case 'pending': {
        const { title } = describeQueueEntry(row.entry, view, today);
        return (
          <>
            <ListRow
              icon={getMutationIcon(row.entry.type)}
              title={title}
              subtitle={formatInstant(row.entry.createdAtMs, today)}
            />
            <Divider />
          </>
        );
      }
    }
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={t('syncStatus:title')}
          subtitle={
            lastSyncedAtMs
              ? t('syncStatus:lastSynced', { time: formatInstant(lastSyncedAtMs, today) })
              : member?.libraryName
          }
          hasBackButton
        />
      }
      footer={
        <Footer error={failureMessage}>
          <Button
            variant="outline"
            icon={RefreshCw}
            label={t('syncStatus:syncNow')}
            onPress={() => sync.syncNow()}
          />
        </Footer>
      }
    >
      <ScreenList
        data={queue ? listSyncRows(queue, view) : []}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncProblems libraryId={libraryId} />
          </View>
        }
        ListEmptyComponent={
          hasUnlistedEntries ? null : (
            <EmptyState
              illustration="check"
              title={t('syncStatus:empty.title')}
              message={t('syncStatus:empty.message')}
            />
          )
        }
      />
      {view && (
        <CorrectionSheets
          view={view}
          correctedEntry={correctedEntry}
          onClose={() => setCorrectedEntry(null)}
        />
      )}
      {view && (
        <PayerSheet
          isOpen={payerlessEntry !== null}
          initialSearchText={payerlessEntry?.studentName ?? ''}
          onSelect={(studentId) =>
            openCollectSheet({ studentId, correctedMutationId: payerlessEntry?.mutationId })
          }
          onClose={() => setPayerlessEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.gutter, paddingBottom: spacing.xs },
  block: { paddingBottom: spacing.md },
});
