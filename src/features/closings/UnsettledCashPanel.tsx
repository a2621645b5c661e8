import { useState } from 'react';

import { Button, ListRow, OptionSheet, Panel, Text, useSnackbar } from '../../components';
import { formatRupees, getCollectTarget } from '../../domain';
import { listUnsettledCash } from '../../domain/closings';
import {
  calculateUnrecordedPaise,
  getMovedMoney,
  type RejectedPayment,
} from '../../domain/rejectedPayments';
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useRejectedEntries } from '../../hooks/useSyncStatus';
import { formatDate, t } from '../../i18n';
import { getMoneyTitle } from '../rejectedPayments/RejectedPaymentCard';

const DESK_OUTCOMES = ['returned', 'duplicate'] as const;

function UnsettledCashRow({ rejectedPayment }: { rejectedPayment: RejectedPayment }) {
  const { view, today } = useLibrary();
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();
  const rejectedEntries = useRejectedEntries();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: rejectedPaymentId, studentId } = rejectedPayment;
  const unrecordedPaise = calculateUnrecordedPaise(rejectedPayment);
  const target = studentId ? getCollectTarget(view, { studentId }) : null;

  async function saveOutcome(outcome: (typeof DESK_OUTCOMES)[number]) {
    const replaced = rejectedEntries.find(
      ({ entry }) => getMovedMoney(entry)?.id === rejectedPaymentId,
    );
    const result = await saveMutation(
      { type: 'resolveRejectedPayment', input: { rejectedPaymentId, unrecordedPaise, outcome } },
      { replacedMutationId: replaced?.entry.mutationId },
    );
    if (!result.isAccepted) showSnackbar(result.message);
  }

  return (
    <>
      <ListRow
        title={getMoneyTitle({ rejectedPayment, target })}
        subtitle={formatDate(rejectedPayment.paidOn, today)}
        trailing={formatRupees(
          rejectedPayment.kind === 'payment' ? unrecordedPaise : -unrecordedPaise,
        )}
      />
      <Button
        compact
        variant="outline"
        label={t('rejectedPayments:otherOutcome')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('rejectedPayments:otherOutcome')}
        subtitle={t('rejectedPayments:unresolvedAmount', { amount: formatRupees(unrecordedPaise) })}
        options={DESK_OUTCOMES.map((value) => ({
          value,
          label: t(`rejectedPayments:action.${value}`),
        }))}
        value={null}
        onChange={saveOutcome}
      />
    </>
  );
}

/** The member's refused cash, which their drawer counts until it is recorded or settled. */
export function UnsettledCashPanel() {
  const rejectedPayments = useLibraryQuery(listUnsettledCash, useMember().userId);
  if (rejectedPayments.length === 0) return null;
  return (
    <Panel testID="unsettled-cash" label={t('rejectedPayments:title')}>
      <Text variant="secondary">{t('closings:unsettledHint')}</Text>
      {rejectedPayments.map((rejectedPayment) => (
        <UnsettledCashRow key={rejectedPayment.id} rejectedPayment={rejectedPayment} />
      ))}
    </Panel>
  );
}
