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
  isRemindedOn,
  isReminderPending,
  joinDetails,
  listFollowUps,
  searchFollowUps,
  type FollowUp,
} from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useScrollReset } from '../../hooks/useScrollReset';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeReminder } from '../messages/describeReminder';
import { FollowUpRow } from './FollowUpRow';
import { ReminderRun } from './ReminderRun';

export function FollowUpScreen() {
  const { library, today } = useLibrary();
  const canRenew = useAccess('students');
  const canSeeDues = useAccess('fees');
  const followUps = useLibraryQuery(listFollowUps, canSeeDues);
  const [isReminding, setIsReminding] = useState(false);
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset<FollowUp>(searchText);
  const matches = useLibraryQuery(searchFollowUps, { searchText, canSeeDues });
  const pendingCount = followUps.filter(({ summary }) =>
    isReminderPending(summary.student, today),
  ).length;
  const remindedCount = followUps.filter(({ summary }) =>
    isRemindedOn(summary.student, today),
  ).length;
  const subtitle = joinDetails([
    followUps.length > 0 && t('common:studentCount', { count: followUps.length }),
    remindedCount > 0 && t('followUp:contactedCount', { count: remindedCount }),
  ]);

  function renderRow({ item: { reason, summary }, index }: { item: FollowUp; index: number }) {
    const { lastReminder } = summary.student;
    return (
      <>
        {matches[index - 1]?.reason !== reason && (
          <View style={styles.section}>
            <SectionLabel>{t(`followUp:reason.${reason}`)}</SectionLabel>
          </View>
        )}
        <FollowUpRow
          reason={reason}
          summary={summary}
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
        <Header title={t('followUp:title')} subtitle={subtitle} hasBackButton>
          {followUps.length > 0 && (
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
