import { View } from 'react-native';

import { DetailRow, Divider, Panel, Text } from '../../../components';
import { formatRupees } from '../../../domain';
import { formatMonth, t } from '../../../i18n';
import type { ImportSummary } from '../../../registers/planning/importSummary';

export function MoneyPanel({ summary }: { summary: ImportSummary }) {
  if (summary.paidPaise + summary.heldPaise === 0) return null;
  return (
    <Panel label={t('importExport:money.label')}>
      <View>
        {summary.monthlyPayments.map(({ month, paidPaise }) => (
          <DetailRow key={month} label={formatMonth(month)} value={formatRupees(paidPaise)} />
        ))}
      </View>
      <Divider dashed />
      <DetailRow
        isTotal
        label={t('importExport:money.total')}
        value={formatRupees(summary.paidPaise)}
      />
      {summary.heldPaise > 0 && (
        <DetailRow label={t('importExport:money.held')} value={formatRupees(summary.heldPaise)} />
      )}
      <Text variant="secondary">{t('importExport:money.text')}</Text>
    </Panel>
  );
}
