import { Columns, Figure } from '../../components';
import { formatRupees, HELD_KINDS } from '../../domain';
import type { HeldBalances } from '../../domain/heldMoney';
import { t } from '../../i18n';

/** Both balances, for a header. */
export function HeldTotals({ balances }: { balances: HeldBalances }) {
  return (
    <Columns>
      {HELD_KINDS.map((kind) => (
        <Figure
          key={kind}
          tone={kind === 'deposit' ? 'onHeader' : 'onHeaderAccent'}
          label={t(`heldMoney:held.${kind}`)}
          value={formatRupees(balances[kind])}
        />
      ))}
    </Columns>
  );
}
