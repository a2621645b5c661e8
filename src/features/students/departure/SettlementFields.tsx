import { ChipGroup, OptionList, SectionLabel, type Option } from '../../../components';
import { formatRupees } from '../../../domain';
import { t } from '../../../i18n';
import { PaymentDateField } from '../../../shared/payments/PaymentDateField';
import type { Settlement } from './useSettlement';

interface SettlementFieldsProps {
  settlement: Settlement;
  modeOptions: readonly Option<Settlement['mode']>[];
}

/** Renders nothing when nothing was paid. */
export function SettlementFields({ settlement, modeOptions }: SettlementFieldsProps) {
  const { amountPaise, canVoid, kind, mode, paidOn, earliestDate, updateChoices } = settlement;
  if (amountPaise === 0) return null;
  const kinds = canVoid ? (['refund', 'void'] as const) : (['refund'] as const);
  return (
    <>
      <SectionLabel>{t('students:settlement.title')}</SectionLabel>
      <OptionList
        label={t('students:settlement.title')}
        options={kinds.map((value) => ({
          value,
          label: t(`students:settlement.${value}`, { amount: formatRupees(amountPaise) }),
          description: t(`students:settlement.${value}.description`),
        }))}
        value={kind}
        onChange={(value) => updateChoices({ kind: value })}
      />
      {kind === 'refund' && (
        <>
          <ChipGroup
            label={t('students:settlement.mode')}
            options={modeOptions}
            value={mode}
            onChange={(value) => updateChoices({ mode: value })}
          />
          <PaymentDateField
            label={t('students:settlement.date')}
            value={paidOn}
            minimumDate={earliestDate}
            onChange={(date) => updateChoices({ paidOn: date })}
          />
        </>
      )}
    </>
  );
}
