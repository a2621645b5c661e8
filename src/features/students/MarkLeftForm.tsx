import { useState } from 'react';

import {
  Button,
  OptionList,
  SectionLabel,
  SheetContent,
  SwitchRow,
  Text,
  useSnackbar,
} from '../../components';
import {
  buildWaivers,
  formatRupees,
  getExpectedMemberships,
  isUnreleased,
  joinDetails,
  sumAmounts,
  type StudentDetail,
  type StudentPeriod,
} from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useAccess } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatPaymentPhrase, formatPeriod, t } from '../../i18n';
import { describeBooking, describePaidAmount } from './periodText';
import { SettlementFields } from './SettlementFields';
import { useSettlement, type Settlement } from './useSettlement';

interface MarkLeftFormProps {
  detail: StudentDetail;
  onSaved: () => void;
}

/** Money that leaves the drawer is named before a waiver. */
function getSaveLabel({ amountPaise, kind, mode }: Settlement, waivedPaise: number): string {
  if (amountPaise > 0) {
    return kind === 'void'
      ? t('students:leave.confirmVoid', { amount: formatRupees(amountPaise) })
      : t('students:leave.confirmRefund', { payment: formatPaymentPhrase({ amountPaise, mode }) });
  }
  if (waivedPaise === 0) return t('students:menu.markLeft');
  return t('students:leave.confirmWaive', { amount: formatRupees(waivedPaise) });
}

interface RenewalSwitchProps {
  period: StudentPeriod;
  isCancelled: boolean;
  onChange: (isCancelled: boolean) => void;
}

function RenewalSwitch({ period, isCancelled, onChange }: RenewalSwitchProps) {
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  return (
    <SwitchRow
      label={t('students:leave.cancelRenewal', { period: formatPeriod(period.membership, today) })}
      description={joinDetails([
        describeBooking(period),
        hasFeeAccess && (describePaidAmount(period) ?? t('students:settlement.nothingPaid')),
        !isCancelled && t('students:leave.renewalKept'),
      ])}
      value={isCancelled}
      onChange={onChange}
    />
  );
}

export function MarkLeftForm({ detail, onSaved }: MarkLeftFormProps) {
  const { summary, records, futurePeriods } = detail;
  const { student, seatLabel, status } = summary;
  const hasFeeAccess = useAccess('fees');
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const [keptIds, setKeptIds] = useState<readonly string[]>([]);
  const [dueChoice, setDueChoice] = useState<'keep' | 'waive'>('keep');

  const cancelledPeriods = futurePeriods.filter(
    ({ membership }) => !keptIds.includes(membership.id),
  );
  const settlement = useSettlement(records, cancelledPeriods);
  const remainingInvoices = records.invoices.filter(
    ({ id }) => !cancelledPeriods.some(({ invoice }) => invoice?.id === id),
  );
  const dues = hasFeeAccess ? buildWaivers(remainingInvoices) : [];
  const waivers = dueChoice === 'waive' ? dues : [];
  const dueText = formatRupees(sumAmounts(dues));

  function setCancelled({ membership: { id } }: StudentPeriod, isCancelled: boolean) {
    setKeptIds(isCancelled ? keptIds.filter((keptId) => keptId !== id) : [...keptIds, id]);
  }

  async function handleSave() {
    const input = {
      studentId: student.id,
      expectedMemberships: getExpectedMemberships(records.memberships.filter(isUnreleased)),
      cancellations: settlement.buildCancellations(),
      waivers,
    };
    if (!(await saveForm({ type: 'markStudentLeft', input }))) return;
    onSaved();
    showSnackbar(
      waivers.length > 0
        ? t('students:leave.savedWithWaiver', { name: student.name, amount: dueText })
        : t('students:leave.saved', { name: student.name }),
    );
  }

  return (
    <SheetContent
      title={t('students:leave.title', { name: student.name })}
      error={saveError}
      footer={
        <Button
          variant="danger"
          label={getSaveLabel(settlement, sumAmounts(waivers))}
          onPress={handleSave}
        />
      }
    >
      <Text tone="secondary">
        {status !== 'expired' && `${t('students:leave.seatFreed', { seat: seatLabel })} `}
        {t('students:leave.historyStays')}
      </Text>
      {futurePeriods.length > 0 && <SectionLabel>{t('students:leave.notStarted')}</SectionLabel>}
      {futurePeriods.map((period) => (
        <RenewalSwitch
          key={period.membership.id}
          period={period}
          isCancelled={cancelledPeriods.includes(period)}
          onChange={(isCancelled) => setCancelled(period, isCancelled)}
        />
      ))}
      {!hasFeeAccess && cancelledPeriods.length > 0 && (
        <Text variant="secondary">{t('students:cancel.needsFees')}</Text>
      )}
      <SettlementFields settlement={settlement} />
      {dues.length > 0 && (
        <>
          <SectionLabel>{t('students:leave.dues')}</SectionLabel>
          <OptionList
            label={t('students:leave.dues')}
            value={dueChoice}
            onChange={setDueChoice}
            options={[
              {
                value: 'keep',
                label: t('students:leave.keepDue', { amount: dueText }),
                description: t('students:leave.keepDue.description'),
              },
              {
                value: 'waive',
                label: t('students:detail.waive', { amount: dueText }),
                description: t('students:leave.waiveDue.description'),
              },
            ]}
          />
        </>
      )}
    </SheetContent>
  );
}
