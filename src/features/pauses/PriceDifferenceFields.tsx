import { ChipGroup, DetailRow, Panel, TextField } from '../../components';
import { formatRupees } from '../../domain';
import type { PlanChangeDraft } from '../../domain/pauses';
import { t } from '../../i18n';

export interface PriceDifference {
  direction: 'more' | 'less';
  amountText: string;
}

interface PriceDifferenceFieldsProps {
  draft: PlanChangeDraft;
  value: PriceDifference;
  error: string | undefined;
  onChange: (value: PriceDifference) => void;
}

export function PriceDifferenceFields({
  draft,
  value,
  error,
  onChange,
}: PriceDifferenceFieldsProps) {
  return (
    <>
      <Panel label={t('pauses:change.remainingDays', { count: draft.dayCount })}>
        <DetailRow label={t('pauses:change.oldPrice')} value={formatRupees(draft.oldPaise)} />
        <DetailRow label={t('pauses:change.newPrice')} value={formatRupees(draft.newPaise)} />
      </Panel>
      <ChipGroup
        label={t('pauses:change.difference')}
        options={[
          { value: 'more', label: t('pauses:change.more') },
          { value: 'less', label: t('pauses:change.less') },
        ]}
        value={value.direction}
        onChange={(direction) => onChange({ ...value, direction })}
      />
      <TextField
        label={t('pauses:change.difference')}
        prefix="₹"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        value={value.amountText}
        error={error}
        onChangeText={(amountText) => onChange({ ...value, amountText })}
      />
    </>
  );
}
