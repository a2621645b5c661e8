import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import { ListRow, PendingSyncBadge, type IconComponent } from '../../components';
import {
  EXPENSE_CATEGORIES,
  formatRupees,
  isPendingSync,
  joinDetails,
  normalizeSpaces,
  type Expense,
  type ExpenseCategory,
} from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate, getPaymentModeLabel, t } from '../../i18n';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconComponent> = {
  rent: Building,
  electricity: Zap,
  internet: Wifi,
  salary: UserRound,
  maintenance: Wrench,
  supplies: Package,
  other: Shapes,
};

export function listCategoryOptions() {
  return EXPENSE_CATEGORIES.map((category) => ({
    value: category,
    label: t(`common:expenseCategory.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
}

export function ExpenseRow({ expense }: { expense: Expense }) {
  const today = useToday();
  const { id, date, category, amountPaise, mode, note } = expense;
  const details = [formatDate(date, today), getPaymentModeLabel(mode), normalizeSpaces(note)];
  return (
    <ListRow
      testID="expense-row"
      icon={CATEGORY_ICONS[category]}
      title={t(`common:expenseCategory.${category}`)}
      subtitle={joinDetails(details)}
      trailing={formatRupees(amountPaise)}
      onPress={() => router.push(`/expense?expenseId=${id}`)}
    >
      {isPendingSync(expense) && <PendingSyncBadge />}
    </ListRow>
  );
}
