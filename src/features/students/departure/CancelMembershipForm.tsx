import { useState } from 'react';

import { Button, OptionList, SheetContent, Text, useSnackbar } from '../../../components';
import {
  calculateInvoiceDue,
  formatRupees,
  type StudentDetail,
  type StudentPeriod,
} from '../../../domain';
import { useFormSave } from '../../../hooks/useFormSave';
import { useAccess } from '../../../hooks/useLibrary';
import { useToday } from '../../../hooks/useToday';
import {
  formatPaymentPhrase,
  formatPeriod,
  getStudentName,
  listRefundModeOptions,
  t,
} from '../../../i18n';
import { describeBooking } from '../periodText';
import { SettlementFields } from './SettlementFields';
import { useSettlement, type Settlement } from './useSettlement';

const INITIAL_OPTION_COUNT = 3;

interface CancelMembershipFormProps {
  detail: StudentDetail;
  /** The periods to choose from, the latest first. */
  periods: readonly StudentPeriod[];
  onSaved: () => void;
}

function getSaveLabel({ amountPaise, kind, mode }: Settlement): string {
  if (amountPaise === 0) return t('students:cancel.confirm');
  return kind === 'void'
    ? t('students:cancel.confirmVoid', { amount: formatRupees(amountPaise) })
    : t('students:cancel.confirmRefund', { payment: formatPaymentPhrase({ amountPaise, mode }) });
}

export function CancelMembershipForm({ detail, periods, onSaved }: CancelMembershipFormProps) {
  const { student } = detail.summary;
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState(periods[0]?.membership.id);
  // Empty once the selected period has been cancelled, so that no other takes its place.
  const selectedPeriods = periods.filter(({ membership }) => membership.id === selectedId);
  const settlement = useSettlement(detail.records, selectedPeriods, { canKeepAsAdvance: true });
  const invoice = selectedPeriods[0]?.invoice;
  const duePaise = hasFeeAccess && invoice ? calculateInvoiceDue(invoice) : 0;
  const listedPeriods = isExpanded ? periods : periods.slice(0, INITIAL_OPTION_COUNT);

  async function handleSave() {
    const [cancellation] = settlement.buildCancellations();
    if (!cancellation) return;
    const input = { studentId: student.id, ...cancellation };
    if (!(await saveForm({ type: 'cancelMembership', input }))) return;
    onSaved();
    const period = formatPeriod(cancellation.expectedMembership, today);
    showSnackbar(t('students:cancel.saved', { period }));
  }

  return (
    <SheetContent
      title={t('students:cancel.title')}
      subtitle={getStudentName(student)}
      error={saveError}
      footer={
        <Button
          variant="danger"
          label={getSaveLabel(settlement)}
          disabled={selectedPeriods.length === 0}
          onPress={handleSave}
        />
      }
    >
      <OptionList
        label={t('students:membership.title')}
        options={listedPeriods.map((period) => ({
          value: period.membership.id,
          label: formatPeriod(period.soldPeriod, today),
          description: describeBooking(period),
        }))}
        value={selectedId}
        onChange={setSelectedId}
      />
      {listedPeriods.length < periods.length && (
        <Button
          variant="text"
          compact
          label={t('students:history.showAll', { rowCount: periods.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="secondary">{t('students:cancel.effect')}</Text>
      {duePaise > 0 && (
        <Text variant="secondaryStrong">
          {t('students:cancel.dueRemoved', { amount: formatRupees(duePaise) })}
        </Text>
      )}
      {!hasFeeAccess && <Text variant="secondary">{t('students:cancel.needsFees')}</Text>}
      <SettlementFields settlement={settlement} modeOptions={listRefundModeOptions()} />
    </SheetContent>
  );
}
