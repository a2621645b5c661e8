import { DetailRow, OptionList, Panel, SectionLabel } from '../../../components';
import { formatRupees, HELD_KINDS, sumAmounts, type HeldMoneyChoice } from '../../../domain';
import type { HeldBalances, HeldSettlementAmounts } from '../../../domain/heldMoney';
import { t } from '../../../i18n';

interface HeldMoneyFieldsProps {
  balances: HeldBalances;
  /** The settlement that returns what no due takes. */
  proposal: HeldSettlementAmounts;
  value: HeldMoneyChoice;
  onChange: (value: HeldMoneyChoice) => void;
}

export function HeldMoneyFields({ balances, proposal, value, onChange }: HeldMoneyFieldsProps) {
  const appliedPaise = sumAmounts(proposal.allocations);
  const amount = formatRupees(proposal.returnedPaise);
  const settleOptions =
    proposal.returnedPaise > 0
      ? ([
          { value: 'return', label: t('students:leave.returnHeld', { amount }) },
          {
            value: 'keep',
            label: t('students:leave.keepHeld', { amount }),
            description: t('students:leave.keepHeld.description'),
          },
        ] as const)
      : ([{ value: 'return', label: t('students:leave.applyHeld') }] as const);
  return (
    <>
      <SectionLabel>{t('students:leave.heldMoney')}</SectionLabel>
      <Panel>
        {HELD_KINDS.filter((kind) => balances[kind] > 0).map((kind) => (
          <DetailRow
            key={kind}
            label={t(`students:detail.${kind}`)}
            value={formatRupees(balances[kind])}
          />
        ))}
        {appliedPaise > 0 && value !== 'hold' && (
          <>
            <DetailRow label={t('students:leave.applied')} value={formatRupees(-appliedPaise)} />
            <DetailRow isTotal label={t('students:leave.remainder')} value={amount} />
          </>
        )}
      </Panel>
      <OptionList<HeldMoneyChoice>
        label={t('students:leave.heldMoney')}
        options={[...settleOptions, { value: 'hold', label: t('students:leave.holdHeld') }]}
        value={value === 'keep' && proposal.returnedPaise === 0 ? 'return' : value}
        onChange={onChange}
      />
    </>
  );
}
