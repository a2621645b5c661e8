import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  EmptyState,
  Footer,
  getListKey,
  Header,
  NoMatchesState,
  Screen,
  screenListProps,
  SearchField,
  SectionLabel,
  SyncBanner,
} from '../../components';
import {
  createStudentFilter,
  formatCount,
  isRemindedOn,
  isReminderPending,
  joinDetails,
  listFollowUps,
  type FollowUp,
} from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useScrollReset } from '../../hooks/useScrollReset';
import { spacing } from '../../theme';
import { describeReminder } from '../messages/describeReminder';
import { FOLLOW_UP_REASON_LABELS } from './followUpLabels';
import { FollowUpRow } from './FollowUpRow';
import { ReminderRun } from './ReminderRun';

export function FollowUpScreen() {
  const { library, view, today } = useLibrary();
  const canRenew = useAccess('students');
  const canSeeDues = useAccess('fees');
  const followUps = useLibraryQuery(listFollowUps, canSeeDues);
  const [isReminding, setIsReminding] = useState(false);
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset<FollowUp>(searchText);
  const filterStudents = createStudentFilter(view, searchText);
  const matchingSummaries = new Set(filterStudents(followUps.map(({ summary }) => summary)));
  const matches = followUps.filter(({ summary }) => matchingSummaries.has(summary));
  const pendingCount = followUps.filter(({ summary }) =>
    isReminderPending(summary.student, today),
  ).length;
  const remindedCount = followUps.filter(({ summary }) =>
    isRemindedOn(summary.student, today),
  ).length;
  const subtitle = joinDetails([
    followUps.length > 0 && formatCount(followUps.length, 'student'),
    remindedCount > 0 && `${formatCount(remindedCount, 'reminder')} opened today`,
  ]);

  function renderRow({ item: { reason, summary }, index }: { item: FollowUp; index: number }) {
    const { lastReminder } = summary.student;
    return (
      <>
        {matches[index - 1]?.reason !== reason && (
          <View style={styles.section}>
            <SectionLabel>{FOLLOW_UP_REASON_LABELS[reason]}</SectionLabel>
          </View>
        )}
        <FollowUpRow
          reason={reason}
          summary={summary}
          shiftName={view.getRecord('shifts', summary.currentMembership?.shiftId)?.name}
          today={today}
          reminderText={lastReminder && describeReminder(lastReminder, library, today)}
          canRenew={canRenew}
          canSeeDues={canSeeDues}
        />
      </>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title="Follow up today" subtitle={subtitle} hasBackButton>
          {followUps.length > 0 && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder="Name, mobile or seat"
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
              label={`Remind all (${pendingCount})`}
              onPress={() => setIsReminding(true)}
            />
          </Footer>
        )
      }
    >
      <SyncBanner />
      <FlashList
        {...screenListProps}
        key={getListKey(matches)}
        ref={listRef}
        data={matches}
        keyExtractor={({ summary }) => summary.student.id}
        renderItem={renderRow}
        ListEmptyComponent={
          followUps.length > 0 ? (
            <NoMatchesState
              query={searchText}
              clearLabel="Clear search"
              onClear={() => setSearchText('')}
            />
          ) : (
            <EmptyState
              illustration="check"
              title="All caught up"
              message={`Students appear here when their membership is ending${canSeeDues ? ' or a fee is due' : ''}.`}
            />
          )
        }
      />
      <BottomSheet isOpen={isReminding} onClose={() => setIsReminding(false)}>
        <ReminderRun followUps={followUps} onFinished={() => setIsReminding(false)} />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
