import { Columns, Figure, Panel } from '../../components';
import { formatRupees, getHeldAccount, HELD_KINDS } from '../../domain';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { openHeldMoney } from './heldMoneyNavigation';

/** Renders nothing while the library holds nothing for the student. */
export function HeldMoneyPanel({ studentId }: { studentId: string }) {
  const balances = useLibraryQuery(getHeldAccount, studentId)?.heldBalances;
  const hasFeeAccess = useAccess('fees');
  const kinds = HELD_KINDS.filter((kind) => balances?.[kind]);
  if (!balances || !hasFeeAccess || kinds.length === 0) return null;
  return (
    <Panel label={t('heldMoney:title')} onPress={() => openHeldMoney(studentId)}>
      <Columns>
        {kinds.map((kind) => (
          <Figure
            key={kind}
            label={t(`heldMoney:held.${kind}`)}
            value={formatRupees(balances[kind])}
          />
        ))}
      </Columns>
    </Panel>
  );
}
