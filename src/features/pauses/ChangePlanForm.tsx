import { useState } from 'react';

import {
  Banner,
  Button,
  ChipGroup,
  DateField,
  SectionLabel,
  SheetContent,
  Text,
  useSnackbar,
} from '../../components';
import {
  amountTextSchema,
  formatAmountText,
  formatRupees,
  getLaterDate,
  type Refund,
  type StudentSummary,
} from '../../domain';
import {
  buildPlanChange,
  calculateCreditPaise,
  draftPlanChange,
  type PlanChangeChoices,
  type PlanChangeDraft,
} from '../../domain/pauses';
import { openCollectSheet } from '../../hooks/studentSheets';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import {
  describeFieldError,
  formatDate,
  formatPaymentPhrase,
  listRefundModeOptions,
  t,
} from '../../i18n';
import { PaymentDateField } from '../../shared/payments/PaymentDateField';
import { BookingFields } from './BookingFields';
import { PriceDifferenceFields, type PriceDifference } from './PriceDifferenceFields';
import { useFreezableValue } from './useFreezableValue';

function proposeDifference(draft: PlanChangeDraft | null): PriceDifference {
  const differencePaise = draft?.isChanged ? draft.newPaise - draft.oldPaise : 0;
  return {
    direction: differencePaise < 0 ? 'less' : 'more',
    amountText: formatAmountText(Math.abs(differencePaise)),
  };
}

function getSaveLabel(differencePaise: number, creditPaise: number, mode: Refund['mode']): string {
  if (creditPaise > 0) {
    return mode === 'advance'
      ? t('pauses:change.confirmAdvance', { amount: formatRupees(creditPaise) })
      : t('pauses:change.confirmRefund', {
          payment: formatPaymentPhrase({ amountPaise: creditPaise, mode }),
        });
  }
  const amount = formatRupees(Math.abs(differencePaise));
  if (differencePaise < 0) return t('pauses:change.confirmLower', { amount });
  return differencePaise > 0
    ? t('pauses:change.confirmBill', { amount })
    : t('pauses:change.title');
}

interface ChangePlanFormProps {
  summary: StudentSummary;
  onSaved: () => void;
}

export function ChangePlanForm({ summary, onSaved }: ChangePlanFormProps) {
  const { student, currentMembership, latestMembership } = summary;
  const today = useToday();
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const [ids] = useState(() => ({ membershipId: generateId(), refundId: generateId() }));
  const [choices, setChoices] = useState<PlanChangeChoices>({
    studentId: student.id,
    changeDate: getLaterDate(today, currentMembership?.startDate ?? today),
  });
  const [typedDifference, setTypedDifference] = useState<PriceDifference | null>(null);
  const [mode, setMode] = useState<Refund['mode']>('advance');
  const [paidOn, setPaidOn] = useState(today);
  const [draft, saveFrozen] = useFreezableValue(useLibraryQuery(draftPlanChange, choices));

  const difference = typedDifference ?? proposeDifference(draft);
  const parsed = amountTextSchema.safeParse(difference.amountText);
  const amountPaise = parsed.data ?? 0;
  const differencePaise = difference.direction === 'less' ? 0 - amountPaise : amountPaise;
  const creditPaise = draft ? calculateCreditPaise(draft.invoice, differencePaise) : 0;
  const refund = { id: ids.refundId, mode, paidOn: mode === 'advance' ? today : paidOn };
  const terms = { newMembershipId: ids.membershipId, differencePaise, refund };
  const input = draft?.isChanged && parsed.success ? buildPlanChange(draft, terms) : null;
  const amountIssue = parsed.error?.issues[0];

  function updateChoices(changes: Partial<PlanChangeChoices>) {
    setChoices({ ...choices, ...changes });
    // Another plan, shift or date has another price.
    if (!('seatId' in changes)) setTypedDifference(null);
  }

  async function handleSave() {
    if (!input || !(await saveFrozen(() => saveForm({ type: 'changePlan', input })))) return;
    onSaved();
    const date = formatDate(choices.changeDate, today);
    showSnackbar(t('pauses:change.saved', { name: student.name, date }));
    if (differencePaise > 0) openCollectSheet({ studentId: student.id });
  }

  return (
    <SheetContent
      title={t('pauses:change.title')}
      subtitle={student.name}
      isDirty={typedDifference !== null}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={getSaveLabel(differencePaise, creditPaise, mode)}
          disabled={!input}
          onPress={handleSave}
        />
      }
    >
      <DateField
        label={t('pauses:change.date')}
        hint={t('pauses:change.dateHint')}
        value={choices.changeDate}
        minimumDate={currentMembership?.startDate}
        maximumDate={latestMembership?.endDate}
        onChange={(changeDate) => updateChoices({ changeDate })}
      />
      {draft ? (
        <BookingFields booking={draft.booking} onChange={updateChoices} />
      ) : (
        <Banner tone="error" message={t('pauses:rejection.outsideMembership')} />
      )}
      {draft?.isChanged && (
        <PriceDifferenceFields
          draft={draft}
          value={difference}
          error={amountIssue && describeFieldError(amountIssue.message)}
          onChange={setTypedDifference}
        />
      )}
      {creditPaise > 0 && (
        <>
          <SectionLabel>
            {t('pauses:change.credit', { amount: formatRupees(creditPaise) })}
          </SectionLabel>
          <ChipGroup
            label={t('students:settlement.mode')}
            options={listRefundModeOptions()}
            value={mode}
            onChange={setMode}
          />
        </>
      )}
      {creditPaise > 0 && mode !== 'advance' && (
        <PaymentDateField
          label={t('students:settlement.date')}
          value={paidOn}
          onChange={setPaidOn}
        />
      )}
      {draft?.hasLaterRenewal && <Text variant="secondary">{t('pauses:change.renewalsStay')}</Text>}
    </SheetContent>
  );
}
