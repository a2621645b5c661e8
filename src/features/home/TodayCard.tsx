import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Figure, Panel, PanelLink, Text } from '../../components';
import { formatRupees, getTodayCollections, HELD_KINDS } from '../../domain';
import { CASH_PERMISSIONS } from '../../domain/closings';
import { useAccess, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { formatPaymentPhrase, t } from '../../i18n';
import { spacing } from '../../theme';
import { ClosingAlertLines } from '../closings/ClosingAlertLines';
import { ReviewLine } from '../review/ReviewLine';

/** A member without `finance_view` sees only what they collected themselves. */
function TodayFigures({ isOwnOnly }: { isOwnOnly: boolean }) {
  const { userId } = useMember();
  const collections = useLibraryQuery(getTodayCollections, isOwnOnly ? userId : null);
  const { paiseByMode } = collections;
  const { cash, upi, card, bank, other } = paiseByMode;
  const otherPaise = card + bank + other;
  const modeLines = [
    t('home:today.cash', { amount: formatRupees(cash) }),
    t('home:today.upi', { amount: formatRupees(upi) }),
    ...(otherPaise === 0 ? [] : [t('home:today.other', { amount: formatRupees(otherPaise) })]),
    ...HELD_KINDS.filter((mode) => paiseByMode[mode] !== 0).map((mode) =>
      formatPaymentPhrase({ mode, amountPaise: paiseByMode[mode] }),
    ),
  ];
  return (
    <View style={styles.figures}>
      <Figure
        size="wide"
        value={formatRupees(collections.totalPaise)}
        label={isOwnOnly ? t('home:today.collectedByYou') : t('home:today.collected')}
        onPress={() => router.push(isOwnOnly ? '/close-day' : '/cash-summary')}
      />
      <Text variant="secondary" align="right" style={styles.modes}>
        {modeLines.join('\n')}
      </Text>
    </View>
  );
}

export function TodayCard() {
  const canClose = useAccess(CASH_PERMISSIONS);
  const canCollect = useAccess('fees');
  const canSeeFinance = useAccess('finance_view');
  return (
    <Panel
      testID="today-card"
      label={t('home:card.today.title')}
      trailing={
        canClose && (
          <PanelLink label={t('closings:title')} onPress={() => router.push('/close-day')} />
        )
      }
    >
      {canSeeFinance || canCollect ? (
        <TodayFigures isOwnOnly={!canSeeFinance} />
      ) : (
        <Text variant="secondary">{t('home:today.expensesOnly')}</Text>
      )}
      <View style={styles.alerts}>
        <ReviewLine />
        {canSeeFinance && <ClosingAlertLines />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  modes: { flexGrow: 1 },
  // The negative margin cancels the panel's gap, also while there is no alert.
  alerts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: -spacing.sm },
});
