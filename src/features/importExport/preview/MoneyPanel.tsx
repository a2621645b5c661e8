import { View } from 'react-native';

import { DetailRow, Divider, Panel, Text } from '../../../components';
import { formatRupees } from '../../../domain';
import { formatMonth } from '../../../i18n';
import type { ImportSummary } from '../../../registers/planning/importSummary';

export function MoneyPanel({ summary }: { summary: ImportSummary }) {
  if (summary.paidPaise === 0) return null;
  return (
    <Panel label="Adds to collections">
      <View>
        {summary.monthlyPayments.map(({ month, paidPaise }) => (
          <DetailRow key={month} label={formatMonth(month)} value={formatRupees(paidPaise)} />
        ))}
      </View>
      <Divider dashed />
      <DetailRow isTotal label="Already paid" value={formatRupees(summary.paidPaise)} />
      <Text variant="secondary">
        Each payment is dated on the day its membership starts, or today if that is still to come.
      </Text>
    </Panel>
  );
}
