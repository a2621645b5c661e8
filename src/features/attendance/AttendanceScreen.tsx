import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Footer,
  Screen,
  SyncBanner,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components';
import { listActiveShifts } from '../../domain';
import {
  buildRoundInput,
  countAttendees,
  getRound,
  isMarkedPresent,
  listRoundActions,
  markAttendees,
  type Attendee,
} from '../../domain/attendance';
import { listFloors } from '../../domain/rooms';
import { navigateBack } from '../../hooks/navigateBack';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { useRunningShiftId } from '../../shared/floorPlan/useRunningShiftId';
import { spacing } from '../../theme';
import { getRoundDate, type AttendanceLink } from './attendanceLink';
import { RoundActionList, RoundActionPanel } from './RoundActions';
import { RoundHeader } from './RoundHeader';
import { RoundPlan } from './RoundPlan';
import { RoundSheet } from './RoundSheet';
import { useRoundDraft } from './useRoundDraft';

export function AttendanceScreen({ link }: { link: AttendanceLink }) {
  const today = useToday();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirm();
  const { saveForm, saveError } = useFormSave();
  // The date is fixed on opening, so a round that passes midnight keeps its marks.
  const [choice, setChoice] = useState(() => ({ ...link, date: getRoundDate(link, today) }));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const shifts = useLibraryQuery(listActiveShifts);
  const floors = useLibraryQuery(listFloors);
  const runningShiftId = useRunningShiftId(shifts);
  const chosenShift = shifts.find(({ id }) => id === choice.shiftId);
  const shiftId = chosenShift?.id ?? runningShiftId ?? shifts[0]?.id ?? null;
  const round = useLibraryQuery(getRound, { date: choice.date, shiftId, floorId: choice.floorId });
  const { draft, updateDraft } = useRoundDraft(round);
  const actions = useLibraryQuery(listRoundActions, { round, draft });

  const counts = countAttendees(round, draft);
  const hasStudents = round.attendees.length > 0;
  const isEveryonePresent = counts.presentCount > 0 && counts.presentCount === counts.studentCount;
  const nextFloor = floors[floors.indexOf(round.floor) + 1];

  function changeRound(changes: AttendanceLink) {
    setChoice({ ...choice, ...changes, date: changes.date ?? choice.date });
    setIsFinished(false);
  }

  function toggleAttendee(attendee: Attendee) {
    updateDraft((marks) => markAttendees(marks, [attendee], !isMarkedPresent(attendee, marks)));
  }

  function toggleEveryone() {
    const expected = round.attendees.filter(({ isExpected }) => isExpected);
    updateDraft((marks) => markAttendees(marks, expected, !isEveryonePresent));
  }

  async function saveRound() {
    const isConfirmed =
      counts.presentCount > 0 ||
      (await requestConfirmation({
        title: t('attendance:nobody.title'),
        message: t('attendance:nobody.message'),
        confirmLabel: t('attendance:nobody.confirm'),
      }));
    const input = buildRoundInput(round, draft);
    if (!isConfirmed || !(await saveForm({ type: 'recordAttendance', input }))) return;
    updateDraft(() => ({}));
    setIsFinished(true);
    showSnackbar(t('attendance:saved', counts));
  }

  function getHint(): string {
    if (Object.keys(draft).length > 0) return t('attendance:draftHint');
    return t(round.isSaved ? 'attendance:savedHint' : 'attendance:hint');
  }

  const headerButton = isFinished ? (
    <Button
      variant="onHeader"
      label={t('attendance:correct')}
      onPress={() => setIsFinished(false)}
    />
  ) : (
    <Button
      variant="onHeader"
      label={t(isEveryonePresent ? 'attendance:clear' : 'attendance:allPresent')}
      onPress={toggleEveryone}
    />
  );
  const isAtEnd = isFinished || !hasStudents;

  return (
    <Screen
      scrollable={false}
      header={
        <RoundHeader
          round={round}
          counts={counts}
          button={hasStudents && headerButton}
          onChangeRound={() => setIsSheetOpen(true)}
        />
      }
      footer={
        <Footer key={`${round.floor.id}/${isAtEnd}`} error={saveError}>
          {!isAtEnd && <Button variant="accent" label={t('attendance:save')} onPress={saveRound} />}
          {isAtEnd && (
            <Button
              variant={nextFloor ? 'outline' : 'accent'}
              label={t('attendance:done')}
              onPress={navigateBack}
            />
          )}
          {isAtEnd && nextFloor && (
            <Button
              variant="accent"
              label={t('attendance:nextRoom')}
              onPress={() => changeRound({ floorId: nextFloor.id })}
            />
          )}
        </Footer>
      }
    >
      <SyncBanner />
      {!isAtEnd && (
        <Text variant="secondary" numberOfLines={1} style={styles.hint}>
          {getHint()}
        </Text>
      )}
      {isFinished ? (
        <RoundActionList actions={actions} />
      ) : (
        <RoundPlan
          round={round}
          draft={draft}
          footer={<RoundActionPanel actions={actions} />}
          onToggle={toggleAttendee}
        />
      )}
      <RoundSheet
        isOpen={isSheetOpen}
        round={round}
        onChange={changeRound}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // One line for every hint, so that the seats do not move on the first tap.
  hint: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
