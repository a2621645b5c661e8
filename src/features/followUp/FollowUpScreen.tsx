import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  EmptyState,
  Footer,
  Header,
  NoMatchesState,
  Screen,
  ScreenList,
  SearchField,
  SectionLabel,
  SyncBanner,
} from '../../components';
import {
  isRemindedOn,
  isReminderPending,
  joinDetails,
  listFollowUps,
  searchFollowUps,
  type FollowUp,
} from '../../domain';
import { listEnquiryFollowUps, type EnquirySummary } from '../../domain/enquiries';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { EnquiryFollowUpRow } from '../enquiries/EnquiryFollowUpRow';
import { EnquirySheet, type EnquiryRequest } from '../enquiries/EnquirySheet';
import { describeReminder } from '../messages/describeReminder';
import { FollowUpRow } from './FollowUpRow';
import { ReminderRun } from './ReminderRun';

type FollowUpItem = FollowUp | EnquirySummary;

function getSectionTitle(item: FollowUpItem): string {
  return 'enquiry' in item ? t('enquiries:followUp.section') : t(`followUp:reason.${item.reason}`);
}

export function FollowUpScreen() {
  const { library, today } = useLibrary();
  const canRenew = useAccess('students');
  const canSeeDues = useAccess('fees');
  const followUps = useLibraryQuery(listFollowUps, canSeeDues);
  const [isReminding, setIsReminding] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [enquiryRequest, setEnquiryRequest] = useState<EnquiryRequest | null>(null);
  const enquiryCount = useLibraryQuery(listEnquiryFollowUps, '').length;
  const hasItems = followUps.length + enquiryCount > 0;
  const matches: FollowUpItem[] = [
    ...useLibraryQuery(listEnquiryFollowUps, searchText),
    ...useLibraryQuery(searchFollowUps, { searchText, canSeeDues }),
  ];
  const pendingCount = followUps.filter(({ summary }) =>
    isReminderPending(summary.student, today),
  ).length;
  const remindedCount = followUps.filter(({ summary }) =>
    isRemindedOn(summary.student, today),
  ).length;
  const subtitle = joinDetails([
    followUps.length > 0 && t('common:studentCount', { count: followUps.length }),
    enquiryCount > 0 && t('enquiries:followUp.count', { count: enquiryCount }),
    remindedCount > 0 && t('followUp:contactedCount', { count: remindedCount }),
  ]);

  function renderItem(item: FollowUpItem) {
    if ('enquiry' in item) {
      const openEnquiry = () => setEnquiryRequest({ step: 'detail', enquiryId: item.enquiry.id });
      return <EnquiryFollowUpRow summary={item} onPress={openEnquiry} />;
    }
    const { lastReminder } = item.summary.student;
    return (
      <FollowUpRow
        {...item}
        today={today}
        reminderText={lastReminder && describeReminder(lastReminder, library, today)}
        canRenew={canRenew}
        canSeeDues={canSeeDues}
      />
    );
  }

  function renderRow({ item, index }: { item: FollowUpItem; index: number }) {
    const previous = matches[index - 1];
    const title = getSectionTitle(item);
    return (
      <>
        {(!previous || getSectionTitle(previous) !== title) && (
          <View style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
          </View>
        )}
        {renderItem(item)}
      </>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title={t('followUp:title')} subtitle={subtitle} hasBackButton>
          {hasItems && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('followUp:searchPlaceholder')}
            />
          )}
        </Header>
      }
      footer={
        pendingCount > 0 &&
        searchText === '' && (
          <Footer>
            <Button
              variant="accent"
              icon={MessageCircle}
              label={t('followUp:remindAll', { count: pendingCount })}
              onPress={() => setIsReminding(true)}
            />
          </Footer>
        )
      }
    >
      <SyncBanner />
      <ScreenList
        resetKey={searchText}
        data={matches}
        keyExtractor={(item) => ('enquiry' in item ? item.enquiry : item.summary.student).id}
        renderItem={renderRow}
        ListEmptyComponent={
          hasItems ? (
            <NoMatchesState
              query={searchText}
              clearLabel={t('components:clearSearch')}
              onClear={() => setSearchText('')}
            />
          ) : (
            <EmptyState
              illustration="check"
              title={t('followUp:empty.title')}
              message={t(canSeeDues ? 'followUp:empty.messageWithDues' : 'followUp:empty.message')}
            />
          )
        }
      />
      <BottomSheet isOpen={isReminding} onClose={() => setIsReminding(false)}>
        <ReminderRun followUps={followUps} onFinished={() => setIsReminding(false)} />
      </BottomSheet>
      <EnquirySheet request={enquiryRequest} onClose={() => setEnquiryRequest(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
