import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScreenList,
  TabStrip,
  useConfirm,
  useSnackbar,
} from '../../components';
import { buildReviewMutations, getReviewList, type ReviewRow } from '../../domain/review';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useIsOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { RejectedPaymentCard } from '../rejectedPayments/RejectedPaymentCard';
import { ReviewItemCard } from './ReviewItemCard';

function getRowId(row: ReviewRow): string {
  return 'item' in row ? row.item.id : row.rejectedPayment.id;
}

export function ReviewScreen() {
  const rowsByTab = useLibraryQuery(getReviewList);
  const [tab, setTab] = useState<keyof typeof rowsByTab>('open');
  const isOnline = useIsOnline();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const rows = rowsByTab[tab];
  const openItemIds = rowsByTab.open.flatMap((row) => ('item' in row ? [row.item.id] : []));

  /** Resolves with whether all were saved. */
  async function saveReviewed(itemIds: readonly string[], isReviewed: boolean): Promise<boolean> {
    for (const mutation of buildReviewMutations(itemIds, isReviewed)) {
      const result = await saveMutation(mutation);
      if (result.isAccepted) continue;
      showSnackbar(result.message);
      return false;
    }
    return true;
  }

  async function tickItems(itemIds: readonly string[]) {
    if (!(await saveReviewed(itemIds, true))) return;
    showSnackbar({
      message: t('review:ticked', { count: itemIds.length }),
      actions: [{ label: t('review:undo'), onPress: () => saveReviewed(itemIds, false) }],
    });
  }

  async function tickAllItems() {
    const isConfirmed = await requestConfirmation({
      title: t('review:tickAll.title', { itemCount: openItemIds.length }),
      message: t('review:tickAll.message'),
      confirmLabel: t('review:tickAll'),
    });
    if (isConfirmed) await tickItems(openItemIds);
  }

  function renderRow({ item: row }: { item: ReviewRow }) {
    const id = getRowId(row);
    // The list recycles rows, and a card's open sheet must not pass to another row.
    return (
      <View key={id} style={styles.row}>
        {'item' in row ? (
          <ReviewItemCard
            row={row}
            onTick={() => tickItems([id])}
            onUntick={() => saveReviewed([id], false)}
          />
        ) : (
          <RejectedPaymentCard row={row} />
        )}
      </View>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={t('review:title')}
          subtitle={t('review:subtitle')}
          hasBackButton
          actions={
            tab === 'open' &&
            openItemIds.length > 1 && (
              <IconButton
                variant="header"
                icon={CheckCheck}
                label={t('review:tickAll')}
                onPress={tickAllItems}
              />
            )
          }
        />
      }
    >
      <TabStrip
        tabs={[
          { value: 'open', label: t('review:tab.open'), count: rowsByTab.open.length },
          { value: 'reviewed', label: t('review:tab.reviewed') },
        ]}
        value={tab}
        onChange={setTab}
      />
      <ScreenList
        key={tab}
        data={rows}
        keyExtractor={getRowId}
        getItemType={(row) => ('item' in row ? 'item' : 'money')}
        renderItem={renderRow}
        ListHeaderComponent={
          isOnline ? null : (
            <View style={styles.row}>
              <Banner tone="offline" message={t('review:offline')} />
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            illustration="check"
            title={t(`review:empty.${tab}.title`)}
            message={t(`review:empty.${tab}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.md } });
