import { useState } from 'react';

import {
  Button,
  ChipGroup,
  OptionList,
  SectionLabel,
  SheetContent,
  SwitchRow,
  Text,
  useSnackbar,
} from '../../../components';
import {
  formatRupees,
  joinDetails,
  sumAmounts,
  type StudentDetail,
  type StudentPeriod,
} from '../../../domain';
import { useFormSave } from '../../../hooks/useFormSave';
import { useAccess } from '../../../hooks/useLibrary';
import { useToday } from '../../../hooks/useToday';
import { formatPaymentPhrase, formatPeriod, listPaymentModeOptions, t } from '../../../i18n';
import { describeBooking, describePaidAmount } from '../periodText';
import { HeldMoneyFields } from './HeldMoneyFields';
import { SettlementFields } from './SettlementFields';
import { useDeparture, type Departure } from './useDeparture';

/** Money that leaves the drawer is named before a void or a waiver. */
function getSaveLabel({ settlement, paidOut, waivedPaise }: Departure): string {
  if (paidOut.amountPaise > 0) {
    return t('students:leave.confirmRefund', { payment: formatPaymentPhrase(paidOut) });
  }
  if (settlement.amountPaise > 0) {
    return t('students:leave.confirmVoid', { amount: formatRupees(settlement.amountPaise) });
  }
  if (waivedPaise === 0) return t('students:menu.markLeft');
  return t('students:leave.confirmWaive', { amount: formatRupees(waivedPaise) });
}

function RenewalSwitch({ period, departure }: { period: StudentPeriod; departure: Departure }) {
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const isCancelled = departure.cancelledPeriods.includes(period);
  return (
    <SwitchRow
      label={t('students:leave.cancelRenewal', { period: formatPeriod(period.soldPeriod, today) })}
      description={joinDetails([
        describeBooking(period),
        hasFeeAccess && (describePaidAmount(period) ?? t('students:settlement.nothingPaid')),
        !isCancelled && t('students:leave.renewalKept'),
      ])}
      value={isCancelled}
      onChange={(value) => departure.setCancelled(period, value)}
    />
  );
}

function DueFields({
  departure: { remainingDues, choices, updateChoices },
}: {
  departure: Departure;
}) {
  if (remainingDues.length === 0) return null;
  const amount = formatRupees(sumAmounts(remainingDues));
  return (
    <>
      <SectionLabel>{t('students:leave.dues')}</SectionLabel>
      <OptionList
        label={t('students:leave.dues')}
        value={choices.dues}
        onChange={(dues) => updateChoices({ dues })}
        options={[
          {
            value: 'keep',
            label: t('students:leave.keepDue', { amount }),
            description: t('students:leave.keepDue.description'),
          },
          {
            value: 'waive',
            label: t('students:detail.waive', { amount }),
            description: t('students:leave.waiveDue.description'),
          },
        ]}
      />
    </>
  );
}

export function MarkLeftForm({ detail, onSaved }: { detail: StudentDetail; onSaved: () => void }) {
  const hasFeeAccess = useAccess('fees');
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  // A sync must not change what the user is about to confirm.
  const [shownDetail, setShownDetail] = useState(detail);
  const departure = useDeparture(shownDetail);
  const { summary, locker } = shownDetail;
  const { student, seatLabel, status } = summary;
  const { choices, updateChoices, settlement, unstartedPeriods, heldProposal } = departure;

  async function handleSave() {
    const isSaved = await saveForm({ type: 'markStudentLeft', input: departure.buildInput() });
    if (!isSaved) return setShownDetail(detail);
    onSaved();
    const values = { name: student.name, amount: formatRupees(departure.waivedPaise) };
    showSnackbar(
      departure.waivedPaise > 0
        ? t('students:leave.savedWithWaiver', values)
        : t('students:leave.saved', values),
    );
  }

  return (
    <SheetContent
      title={t('students:leave.title', { name: student.name })}
      error={saveError}
      footer={<Button variant="danger" label={getSaveLabel(departure)} onPress={handleSave} />}
    >
      <Text tone="secondary">
        {status !== 'expired' &&
          seatLabel !== '' &&
          `${t('students:leave.seatFreed', { seat: seatLabel })} `}
        {t('students:leave.historyStays')}
      </Text>
      {locker && (
        <SwitchRow
          label={t('students:leave.lockerReturned', { label: locker.label })}
          description={choices.isLockerReturned ? undefined : t('students:leave.lockerKept')}
          value={choices.isLockerReturned}
          onChange={(isLockerReturned) => updateChoices({ isLockerReturned })}
        />
      )}
      {unstartedPeriods.length > 0 && <SectionLabel>{t('students:leave.notStarted')}</SectionLabel>}
      {unstartedPeriods.map((period) => (
        <RenewalSwitch key={period.membership.id} period={period} departure={departure} />
      ))}
      {!hasFeeAccess && departure.cancelledPeriods.length > 0 && (
        <Text variant="secondary">{t('students:cancel.needsFees')}</Text>
      )}
      <SettlementFields settlement={settlement} modeOptions={listPaymentModeOptions()} />
      {heldProposal && (
        <HeldMoneyFields
          balances={departure.heldBalances}
          proposal={heldProposal}
          value={choices.heldMoney}
          onChange={(heldMoney) => updateChoices({ heldMoney })}
        />
      )}
      {departure.paidOut.amountPaise > 0 && departure.refundedPaise === 0 && (
        <>
          <SectionLabel>{t('students:settlement.mode')}</SectionLabel>
          <ChipGroup
            label={t('students:settlement.mode')}
            options={listPaymentModeOptions()}
            value={departure.paidOut.mode}
            onChange={(mode) => settlement.updateChoices({ mode })}
          />
        </>
      )}
      <DueFields departure={departure} />
    </SheetContent>
  );
}
