import { router } from 'expo-router';

import {
  Avatar,
  Banner,
  Button,
  Columns,
  ListRow,
  Panel,
  Text,
  useConfirm,
} from '../../components';
import type { LibraryView, Member } from '../../domain';
import { openCollectSheet } from '../../hooks/studentSheets';
import { useToday } from '../../hooks/useToday';
import { describeRejection } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { isEntrySaved, listCorrections } from './corrections';
import { describeQueueEntry } from './describeQueueEntry';
import { getMutationIcon } from './entryIcons';
import type { Correction } from './presenterTypes';

interface RejectedEntryCardProps {
  rejectedEntry: RejectedEntry;
  /** `null` when the entry's library is not the open one. */
  library: { view: LibraryView; member: Member } | null;
  onOpenSheet: () => void;
  onResend: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function RejectedEntryCard({
  rejectedEntry,
  library,
  onOpenSheet,
  onResend,
  onDiscard,
}: RejectedEntryCardProps) {
  const today = useToday();
  const requestConfirmation = useConfirm();
  const { entry, rejection } = rejectedEntry;
  const view = library?.view ?? null;
  const { title, details } = describeQueueEntry(entry, view, today);
  const corrections = library ? listCorrections(rejectedEntry, library.view, library.member) : [];

  function openCorrection(correction: Correction): void {
    if ('href' in correction) router.push(correction.href);
    else if ('collectRequest' in correction) openCollectSheet(correction.collectRequest);
    else onOpenSheet();
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `“${title}” will be removed from this phone and will not be in your records. If money changed hands, enter it again or return it.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  const summaryRow = (
    <ListRow
      title={title}
      titleVariant="rowTitle"
      icon={getMutationIcon(entry.type)}
      leading={
        entry.studentName ? <Avatar id={entry.studentName} name={entry.studentName} /> : undefined
      }
    >
      {details ? <Text variant="secondary">{details}</Text> : null}
    </ListRow>
  );

  if (isEntrySaved(rejectedEntry, view)) {
    return (
      <Panel>
        {summaryRow}
        <Banner message="This is already in your records. Do not enter it again." />
        <Button variant="outline" label="Remove this copy" onPress={onDiscard} />
      </Panel>
    );
  }

  return (
    <Panel tone="error">
      {summaryRow}
      <Banner tone="error" message={describeRejection(rejection, view, today)} />
      {corrections.map((correction, index) => (
        <Button
          key={correction.label}
          variant={index === 0 ? 'primary' : 'outline'}
          label={correction.label}
          onPress={() => openCorrection(correction)}
        />
      ))}
      <Columns>
        <Button
          variant={corrections.length > 0 ? 'outline' : 'primary'}
          label="Send again"
          onPress={onResend}
        />
        <Button variant="outline" label="Discard" onPress={confirmDiscard} />
      </Columns>
    </Panel>
  );
}
