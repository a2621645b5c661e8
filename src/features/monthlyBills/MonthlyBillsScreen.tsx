import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import {
  Button,
  EmptyState,
  Footer,
  Header,
  ListRow,
  PendingSyncBadge,
  RowGroup,
  Screen,
  SyncBanner,
} from '../../components';
import { formatRupees, isPendingSync, joinDetails, sumAmounts } from '../../domain';
import { listMonthlyBills } from '../../domain/monthlyBills';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { getPaymentModeLabel, t } from '../../i18n';
import { CATEGORY_ICONS } from '../expenses/ExpenseRow';

export function MonthlyBillsScreen() {
  const bills = useLibraryQuery(listMonthlyBills);
  const totalText = t('monthlyBills:total', { amount: formatRupees(sumAmounts(bills)) });
  return (
    <Screen
      header={
        <Header
          title={t('monthlyBills:title')}
          subtitle={bills.length > 0 ? totalText : undefined}
          hasBackButton
        />
      }
      footer={
        <Footer>
          <Button
            variant="accent"
            icon={Plus}
            label={t('monthlyBills:add')}
            onPress={() => router.push('/monthly-bill')}
          />
        </Footer>
      }
    >
      <SyncBanner />
      {bills.length === 0 && (
        <EmptyState
          illustration="receipt"
          title={t('monthlyBills:empty.title')}
          message={t('monthlyBills:empty.message')}
        />
      )}
      <RowGroup>
        {bills.map((bill) => (
          <ListRow
            key={bill.id}
            icon={CATEGORY_ICONS[bill.category]}
            title={bill.name}
            subtitle={joinDetails([
              t('monthlyBills:dueDayText', { day: bill.dueDay }),
              getPaymentModeLabel(bill.mode),
            ])}
            trailing={formatRupees(bill.amountPaise)}
            onPress={() => router.push(`/monthly-bill?billId=${bill.id}`)}
          >
            {isPendingSync(bill) && <PendingSyncBadge />}
          </ListRow>
        ))}
      </RowGroup>
    </Screen>
  );
}
