import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  Button,
  ListRow,
  Panel,
  RowGroup,
  Text,
  useIsNarrowWindow,
} from '../../components';
import { formatRupees, sumAmounts, type LocalDate } from '../../domain';
import { listOpenBills, type OpenBill } from '../../domain/monthlyBills';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatMonth, formatPaymentPhrase, getPaymentModeLabel, t } from '../../i18n';
import { spacing } from '../../theme';
import { useBillActions } from './useBillActions';

function describeDueDate(dueDate: LocalDate, today: LocalDate): string {
  if (dueDate === today) return t('monthlyBills:due.today');
  const date = formatDate(dueDate, today);
  return t(dueDate < today ? 'monthlyBills:due.past' : 'monthlyBills:due.future', { date });
}

function OpenBillRow({ openBill, onPress }: { openBill: OpenBill; onPress: () => void }) {
  const { bill, dueDate } = openBill;
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const { recordBill } = useBillActions();
  const isDue = dueDate <= today;
  const button = (
    <Button
      compact
      hasTapDelay
      variant={isDue ? 'primary' : 'outline'}
      label={t('monthlyBills:record', { amount: formatRupees(bill.amountPaise) })}
      aria-label={t('monthlyBills:recordLabel', {
        name: bill.name,
        payment: formatPaymentPhrase(bill),
      })}
      onPress={() => recordBill(openBill)}
      style={isNarrow && styles.stackedButton}
    />
  );
  return (
    <View testID="open-bill">
      <ListRow title={bill.name} actions={!isNarrow && button} onPress={onPress}>
        <Text variant="secondary" tone={isDue ? 'warning' : 'secondary'}>
          {`${describeDueDate(dueDate, today)} · ${getPaymentModeLabel(bill.mode)}`}
        </Text>
      </ListRow>
      {isNarrow && button}
    </View>
  );
}

/** Renders nothing while every bill is recorded or skipped. */
export function OpenBillsPanel() {
  const openBills = useLibraryQuery(listOpenBills);
  const { skipBill } = useBillActions();
  // The sheet keeps its bill while it slides away.
  const [menu, setMenu] = useState<(OpenBill & { isOpen: boolean }) | null>(null);
  const amount = formatRupees(sumAmounts(openBills.map(({ bill }) => bill)));
  return (
    <>
      {openBills.length > 0 && (
        <Panel
          label={t('monthlyBills:title')}
          trailing={t('monthlyBills:toCome', { amount })}
          style={styles.panel}
        >
          <RowGroup>
            {openBills.map((openBill) => (
              <OpenBillRow
                key={`${openBill.bill.id} ${openBill.month}`}
                openBill={openBill}
                onPress={() => setMenu({ ...openBill, isOpen: true })}
              />
            ))}
          </RowGroup>
        </Panel>
      )}
      {menu && (
        <ActionSheet
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          title={menu.bill.name}
          subtitle={formatMonth(menu.month)}
          actions={[
            {
              label: t('monthlyBills:recordOther'),
              icon: IndianRupee,
              onPress: () => router.push(`/expense?billId=${menu.bill.id}&month=${menu.month}`),
            },
            {
              label: t('monthlyBills:skip'),
              description: t('monthlyBills:skipHint'),
              icon: CalendarOff,
              onPress: () => skipBill(menu),
            },
            {
              label: t('monthlyBills:form.editTitle'),
              icon: Pencil,
              onPress: () => router.push(`/monthly-bill?billId=${menu.bill.id}`),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: spacing.xs },
  stackedButton: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
