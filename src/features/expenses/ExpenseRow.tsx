import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';

import { ListRow, PendingSyncBadge, type IconComponent } from '../../components';
import {
  EXPENSE_CATEGORY_LABELS,
  formatRupees,
  isPendingSync,
  joinDetails,
  normalizeSpaces,
  PAYMENT_MODE_LABELS,
  type Expense,
  type ExpenseCategory,
} from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconComponent> = {
  rent: Building,
  electricity: Zap,
  internet: Wifi,
  salary: UserRound,
  maintenance: Wrench,
  supplies: Package,
  other: Shapes,
};

export const ExpenseRow = memo(function ExpenseRow({ expense }: { expense: Expense }) {
  const today = useToday();
  const { id, date, category, amountPaise, mode, note } = expense;
  const details = [formatDate(date, today), PAYMENT_MODE_LABELS[mode], normalizeSpaces(note)];
  return (
    <ListRow
      testID="expense-row"
      icon={CATEGORY_ICONS[category]}
      title={EXPENSE_CATEGORY_LABELS[category]}
      subtitle={joinDetails(details)}
      trailing={formatRupees(amountPaise)}
      onPress={() => router.push(`/expense?expenseId=${id}`)}
    >
      {isPendingSync(expense) && <PendingSyncBadge />}
    </ListRow>
  );
});
