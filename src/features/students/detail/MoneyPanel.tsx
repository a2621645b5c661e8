import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Figure, Panel } from '../../../components';
import {
  calculateInvoiceOverpayment,
  formatRupees,
  HELD_KINDS,
  type StudentDetail,
} from '../../../domain';
import { openWaiveSheet } from '../../../hooks/studentSheets';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { openInvoiceEditor } from '../../fees/invoiceNavigation';
import { openHeldMoney } from '../../heldMoney/heldMoneyNavigation';

/** For a member with `fees`. Held money and an overpayment appear only where there is some. */
export function MoneyPanel({ detail }: { detail: StudentDetail }) {
  const { summary, paidPaise, heldBalances, overpaidInvoices } = detail;
  const { student, duePaise } = summary;
  const studentId = student.id;
  return (
    <Panel>
      <View style={styles.figures}>
        <View style={styles.figure}>
          <Figure label={t('students:detail.paid')} value={formatRupees(paidPaise)} />
        </View>
        <View style={styles.figure}>
          <Figure
            label={t('students:detail.due')}
            value={formatRupees(duePaise)}
            tone={duePaise > 0 ? 'error' : 'default'}
          />
        </View>
        {HELD_KINDS.filter((kind) => heldBalances[kind] > 0).map((kind) => (
          <View key={kind} style={styles.figure}>
            <Figure
              label={t(`students:detail.${kind}`)}
              value={formatRupees(heldBalances[kind])}
              onPress={() => openHeldMoney(studentId)}
            />
          </View>
        ))}
      </View>
      {overpaidInvoices.map((invoice) => (
        <Banner
          key={invoice.id}
          message={t('students:detail.overpaid', {
            amount: formatRupees(calculateInvoiceOverpayment(invoice)),
          })}
          action={{
            label: t('students:detail.openInvoice'),
            onPress: () => openInvoiceEditor(invoice.id),
          }}
        />
      ))}
      {duePaise > 0 && (
        <Button
          variant="text"
          compact
          icon={BadgePercent}
          label={t('students:detail.waive', { amount: formatRupees(duePaise) })}
          onPress={() => openWaiveSheet({ studentId })}
          style={styles.waiveButton}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
  waiveButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
