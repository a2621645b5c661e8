import { router } from 'expo-router';
import { View } from 'react-native';

import { Panel, Text } from '../../components';
import { listSeatOffers, type EnquirySummary } from '../../domain/enquiries';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatDate, t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { AdmitButton, EnquiryContactButtons } from './enquiryButtons';
import { EnquiryRow } from './EnquiryRow';

interface SeatOfferCardProps {
  summary: EnquirySummary;
  trailing?: string;
  onPress: () => void;
}

export function SeatOfferCard({ summary, trailing, onPress }: SeatOfferCardProps) {
  const styles = useStyles();
  const today = useToday();
  const recentEndDate = summary.offer?.recentEndDate;
  return (
    <Panel label={t('enquiries:offer.label')} trailing={trailing} style={styles.panel}>
      <EnquiryRow summary={summary} onPress={onPress} />
      {recentEndDate && (
        <Text variant="secondary" tone="warning" style={styles.warning}>
          {t('enquiries:offer.recentEnd', { date: formatDate(recentEndDate, today) })}
        </Text>
      )}
      <View style={styles.actions}>
        <AdmitButton compact summary={summary} style={styles.admitButton} />
        <EnquiryContactButtons summary={summary} />
      </View>
    </Panel>
  );
}

/** For Home: the first in line who has a free seat. It renders nothing when there is none. */
export function FirstSeatOfferCard() {
  const canAdmit = useAccess('students');
  const [first, ...others] = useLibraryQuery(listSeatOffers);
  if (!canAdmit || !first) return null;
  return (
    <SeatOfferCard
      summary={first}
      trailing={others.length > 0 ? t('enquiries:offer.more', { count: others.length }) : undefined}
      onPress={() => router.push('/enquiries')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: 0, paddingBottom: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.success },
  warning: { marginBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginRight: -spacing.xs,
  },
  admitButton: { flex: 1 },
}));
