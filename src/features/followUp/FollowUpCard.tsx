import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  Icon,
  ListRow,
  Panel,
  Pressable,
  RowGroup,
  StudentAvatar,
  Text,
} from '../../components';
import { listFollowUps, type FollowUp, type LocalDate } from '../../domain';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { getStudentName, t } from '../../i18n';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { DueBadge } from '../students/DueBadge';
import { describeTimeLeft, STATUS_TEXT_TONES } from '../students/studentStatusText';
import { CollectButton, RenewButton } from './followUpButtons';

const VISIBLE_ROW_COUNT = 3;

/** Renders nothing for a member with neither `students` nor `fees`. */
export function FollowUpCard() {
  const today = useToday();
  const canRenew = useAccess('students');
  const canSeeDues = useAccess('fees');
  const followUps = useLibraryQuery(listFollowUps, canSeeDues);
  if (!canRenew && !canSeeDues) return null;

  if (followUps.length === 0) {
    return (
      <Panel label={t('followUp:title')}>
        <View style={styles.line}>
          <Icon icon={CircleCheck} tone="success" />
          <Text tone="secondary" style={styles.lineText}>
            {t('followUp:none')}
          </Text>
        </View>
      </Panel>
    );
  }

  return (
    <Panel
      label={t('followUp:title')}
      trailing={t('common:studentCount', { count: followUps.length })}
    >
      <View style={styles.body}>
        <RowGroup>
          {followUps.slice(0, VISIBLE_ROW_COUNT).map(({ reason, summary }) => (
            <FollowUpCardRow
              key={summary.student.id}
              reason={reason}
              summary={summary}
              today={today}
              canRenew={canRenew}
              canSeeDues={canSeeDues}
            />
          ))}
        </RowGroup>
        <Divider />
        <Pressable onPress={() => router.push('/follow-up')} style={[styles.line, styles.link]}>
          <Text variant="secondaryStrong" style={styles.lineText}>
            {t('followUp:seeAll')}
          </Text>
          <Icon icon={ChevronRight} tone="secondary" size={16} />
        </Pressable>
      </View>
    </Panel>
  );
}

interface FollowUpCardRowProps extends FollowUp {
  today: LocalDate;
  canRenew: boolean;
  canSeeDues: boolean;
}

function FollowUpCardRow({ reason, summary, today, canRenew, canSeeDues }: FollowUpCardRowProps) {
  const { student, status, duePaise } = summary;

  function renderAction() {
    if (canRenew && reason !== 'feeDue') return <RenewButton student={student} />;
    return canSeeDues && duePaise > 0 ? <CollectButton student={student} /> : null;
  }

  return (
    <ListRow
      title={getStudentName(student)}
      leading={<StudentAvatar student={student} size={36} />}
      actions={renderAction()}
      onPress={() => router.push(`/student/${student.id}`)}
    >
      {reason !== 'feeDue' && (
        <Text variant="secondary" tone={STATUS_TEXT_TONES[status]}>
          {describeTimeLeft(summary, today)}
        </Text>
      )}
      {canSeeDues && <DueBadge duePaise={duePaise} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The rows and the link bring their own vertical padding.
  body: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE },
});
