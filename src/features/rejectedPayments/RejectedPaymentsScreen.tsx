import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Header, Screen, screenListProps, SectionLabel } from '../../components';
import { listRejectedPayments, type RejectedPaymentRow } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { RejectedPaymentCard } from './RejectedPaymentCard';

function getSection({ rejectedPayment }: RejectedPaymentRow) {
  return rejectedPayment.resolution ? 'resolved' : 'unresolved';
}

export function RejectedPaymentsScreen() {
  const rows = useLibraryQuery(listRejectedPayments);

  function renderRow({ item: row, index }: { item: RejectedPaymentRow; index: number }) {
    const section = getSection(row);
    const previousRow = rows[index - 1];
    return (
      <View style={styles.row}>
        {(!previousRow || getSection(previousRow) !== section) && (
          <SectionLabel>{t(`rejectedPayments:section.${section}`)}</SectionLabel>
        )}
        {/* The list recycles rows, and a card's open sheet must not pass to another payment. */}
        <RejectedPaymentCard key={row.rejectedPayment.id} row={row} />
      </View>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={t('rejectedPayments:title')}
          subtitle={t('rejectedPayments:subtitle')}
          hasBackButton
        />
      }
    >
      <FlashList
        {...screenListProps}
        data={rows}
        keyExtractor={({ rejectedPayment }) => rejectedPayment.id}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            illustration="check"
            title={t('rejectedPayments:empty.title')}
            message={t('rejectedPayments:empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md, paddingTop: spacing.md } });
