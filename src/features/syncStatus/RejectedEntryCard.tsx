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
import { canResendEntry } from '../../domain';
import { getMovedMoney } from '../../domain/rejectedPayments';
import { openCollectSheet } from '../../hooks/studentSheets';
import { useToday } from '../../hooks/useToday';
import { describeRejectedEntry, t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import {
  findAdvanceCorrection,
  isEntrySaved,
  listCorrections,
  listDeskOutcomes,
  type OpenLibrary,
} from './corrections';
import { describeQueueEntry } from './describeQueueEntry';
import { DeskOutcomeButton } from './DeskOutcomeButton';
import { getMutationIcon } from './entryIcons';
import type { Correction } from './presenterTypes';

interface RejectedEntryCardProps {
  rejectedEntry: RejectedEntry;
  rejectedEntries: readonly RejectedEntry[];
  /** `null` when the entry's library is not the open one. */
  library: OpenLibrary | null;
  onOpenSheet: () => void;
  onPickPayer: () => void;
  onResend: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function RejectedEntryCard({
  rejectedEntry,
  rejectedEntries,
  library,
  onOpenSheet,
  onPickPayer,
  onResend,
  onDiscard,
}: RejectedEntryCardProps) {
  const today = useToday();
  const requestConfirmation = useConfirm();
  const { entry } = rejectedEntry;
  const view = library?.view ?? null;
  const { title, details } = describeQueueEntry(entry, view, today);
  const corrections = library ? listCorrections(rejectedEntry, library) : [];
  const outcomes = library ? listDeskOutcomes(rejectedEntry, library) : [];
  const advanceCorrection = library && findAdvanceCorrection(rejectedEntry, library);
  const money = getMovedMoney(entry);
  const hasBetterAction = corrections.length > 0 || outcomes.includes('duplicate');

  function openCorrection(correction: Correction): void {
    if ('href' in correction) router.push(correction.href);
    else if ('collectRequest' in correction) openCollectSheet(correction.collectRequest);
    else if ('isPayerPicker' in correction) onPickPayer();
    else onOpenSheet();
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('syncStatus:discard.title'),
      message: t('syncStatus:discard.message', { title }),
      confirmLabel: t('syncStatus:discard'),
      cancelLabel: t('syncStatus:keep'),
      destructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  const summaryRow = (
    <ListRow
      title={title}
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
        <Banner message={t('syncStatus:alreadySaved')} />
        <Button variant="outline" label={t('syncStatus:removeCopy')} onPress={onDiscard} />
      </Panel>
    );
  }

  return (
    <Panel tone="error">
      {summaryRow}
      <Banner
        tone="error"
        message={describeRejectedEntry(rejectedEntry, { view, today, rejectedEntries })}
      />
      {corrections.map((correction, index) => (
        <Button
          key={correction.label}
          variant={index === 0 ? 'primary' : 'outline'}
          label={correction.label}
          onPress={() => openCorrection(correction)}
        />
      ))}
      {money &&
        outcomes.map((outcome) => (
          <DeskOutcomeButton
            key={outcome}
            outcome={outcome}
            money={money}
            mutationId={entry.mutationId}
            entryTitle={title}
          />
        ))}
      {advanceCorrection && (
        <Button
          variant="outline"
          label={advanceCorrection.label}
          onPress={() => openCorrection(advanceCorrection)}
        />
      )}
      <Columns>
        {canResendEntry(rejectedEntry, today) && (
          <Button
            variant={hasBetterAction ? 'text' : 'primary'}
            label={t('syncStatus:sendAgain')}
            onPress={onResend}
          />
        )}
        <Button variant="text" label={t('syncStatus:discard')} onPress={confirmDiscard} />
      </Columns>
    </Panel>
  );
}
