import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Divider,
  EmptyState,
  Footer,
  Header,
  NoMatchesState,
  Screen,
  ScreenList,
  SearchField,
  SectionLabel,
  SyncBanner,
  TabStrip,
} from '../../components';
import type { LibraryView } from '../../domain';
import {
  ENQUIRY_STATUSES,
  searchEnquiries,
  type EnquiryStatus,
  type EnquirySummary,
} from '../../domain/enquiries';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { getShiftNames, t } from '../../i18n';
import { spacing } from '../../theme';
import { EnquiryContactButtons } from './enquiryButtons';
import { EnquiryRow } from './EnquiryRow';
import { EnquirySheet, type EnquiryRequest } from './EnquirySheet';
import { SeatOfferCard } from './SeatOfferCard';

const EMPTY_ILLUSTRATIONS = {
  waiting: 'people',
  onTrial: 'clock',
  admitted: 'desk',
  closed: 'check',
} as const;

/** Only the waiting list has sections. */
function getSectionTitle(view: LibraryView, summary: EnquirySummary): string | null {
  if (summary.status !== 'waiting') return null;
  return summary.offer
    ? t('enquiries:offer.section')
    : getShiftNames(view, summary.enquiry.shiftIds);
}

interface EnquiriesScreenProps {
  /** The enquiry to open at once. */
  enquiryId?: string;
  correctedMutationId?: string;
}

export function EnquiriesScreen({ enquiryId, correctedMutationId }: EnquiriesScreenProps) {
  const { view } = useLibrary();
  const correctedEntry = useCorrectedEntry(correctedMutationId);
  const [request, setRequest] = useState<EnquiryRequest | null>(() => {
    if (correctedEntry?.entry.type === 'addEnquiry')
      return { step: 'add', initialFields: correctedEntry.entry.input, correctedEntry };
    return enquiryId ? { step: 'detail', enquiryId } : null;
  });
  const [searchText, setSearchText] = useState('');
  const [chosenStatus, setChosenStatus] = useState<EnquiryStatus>('waiting');
  const listSearchText = useDeferredValue(searchText);
  const matches = useLibraryQuery(searchEnquiries, listSearchText);

  // A search follows its matches to another tab.
  const isSearching = listSearchText.trim() !== '';
  const matchingStatus = [chosenStatus, ...ENQUIRY_STATUSES].find((tab) => matches[tab].length > 0);
  const status = isSearching ? (matchingStatus ?? chosenStatus) : chosenStatus;
  const summaries = matches[status];

  function selectTab(selectedStatus: EnquiryStatus) {
    if (matches[selectedStatus].length === 0) setSearchText('');
    setChosenStatus(selectedStatus);
  }

  function renderRow({ item, index }: { item: EnquirySummary; index: number }) {
    const openDetail = () => setRequest({ step: 'detail', enquiryId: item.enquiry.id });
    if (index === 0 && item.offer) {
      return (
        <View style={styles.section}>
          <SeatOfferCard summary={item} onPress={openDetail} />
        </View>
      );
    }
    const previous = summaries[index - 1];
    const title = getSectionTitle(view, item);
    const isAfterCard = index === 1 && previous?.offer;
    const isSectionStart = !previous || isAfterCard || getSectionTitle(view, previous) !== title;
    return (
      <>
        {!isSectionStart && <Divider />}
        {isSectionStart && title && (
          <View style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
          </View>
        )}
        <EnquiryRow
          summary={item}
          isShiftShown={!title || item.offer !== undefined}
          actions={<EnquiryContactButtons summary={item} />}
          onPress={openDetail}
        />
      </>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title={t('enquiries:title')} hasBackButton>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('enquiries:searchPlaceholder')}
          />
        </Header>
      }
      footer={
        <Footer>
          <Button
            variant="accent"
            icon={Plus}
            label={t('enquiries:add')}
            onPress={() => setRequest({ step: 'add' })}
          />
        </Footer>
      }
    >
      <TabStrip
        tabs={ENQUIRY_STATUSES.map((value) => ({
          value,
          label: t(`enquiries:status.${value}`),
          count: matches[value].length,
        }))}
        value={status}
        onChange={selectTab}
      />
      <SyncBanner />
      <ScreenList
        resetKey={`${status}/${listSearchText}`}
        data={summaries}
        keyExtractor={({ enquiry }) => enquiry.id}
        renderItem={renderRow}
        ListEmptyComponent={
          isSearching ? (
            <NoMatchesState
              query={listSearchText}
              clearLabel={t('components:clearSearch')}
              onClear={() => setSearchText('')}
            />
          ) : (
            <EmptyState
              illustration={EMPTY_ILLUSTRATIONS[status]}
              title={t(`enquiries:empty.${status}.title`)}
              message={t(`enquiries:empty.${status}.message`)}
            />
          )
        }
      />
      <EnquirySheet
        request={request}
        onClose={() => setRequest(null)}
        onAdded={() => {
          setSearchText('');
          setChosenStatus('waiting');
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
