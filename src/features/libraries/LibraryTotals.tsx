import { Columns, Figure, Text } from '../../components';
import { formatRupees, sumLibraryFigures, type SummedFigureName } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatMonthName, t } from '../../i18n';
import type { FiguresState } from './useLibraryFigures';

/** The header's sums. One that leaves a library out says so. */
export function LibraryTotals({ states }: { states: readonly FiguresState[] }) {
  const today = useToday();
  const libraries = states.map(({ figures }) => figures);

  function describeSum(figureName: SummedFigureName, label: string) {
    const sum = sumLibraryFigures(libraries, figureName);
    if (!sum) return null;
    const counts = { includedCount: sum.libraryCount, libraryCount: libraries.length };
    const isPartial = sum.libraryCount < libraries.length;
    return {
      value: formatRupees(sum.totalPaise),
      label: isPartial ? t('libraries:totals.partial', { label, ...counts }) : label,
    };
  }

  const todaySum = describeSum('todayPaise', t('libraries:totals.today'));
  const dueSum = describeSum('duePaise', t('libraries:totals.due'));
  const monthSum = describeSum(
    'monthPaise',
    t('libraries:totals.month', { month: formatMonthName(today) }),
  );
  return (
    <>
      {(todaySum || dueSum) && (
        <Columns>
          {todaySum && <Figure tone="onHeader" {...todaySum} />}
          {dueSum && <Figure tone="onHeaderAccent" {...dueSum} />}
        </Columns>
      )}
      {monthSum && (
        <Text variant="secondary" tone="onHeaderSecondary">
          {t('libraries:totals.line', monthSum)}
        </Text>
      )}
    </>
  );
}
