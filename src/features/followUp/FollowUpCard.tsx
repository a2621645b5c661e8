import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  Panel,
  PanelLink,
  Pressable,
  StudentAvatar,
  Text,
  useIsNarrowWindow,
} from '../../components';
import { joinDetails, listFollowUps, type FollowUp } from '../../domain';
import { listEnquiryFollowUps } from '../../domain/enquiries';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { getStudentName, t } from '../../i18n';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { EnquiryContactButtons } from '../enquiries/enquiryButtons';
import { EnquiryRow } from '../enquiries/EnquiryRow';
import { describeDue, describeTimeLeft, STATUS_TEXT_TONES } from '../students/studentStatusText';
import { CollectButton, RenewButton } from './followUpButtons';

const VISIBLE_ROW_COUNT = 2;

export function FollowUpCard() {
  const followUps = useLibraryQuery(listFollowUps, useAccess('fees'));
  const enquiries = useLibraryQuery(listEnquiryFollowUps, '');
  const [firstEnquiry] = enquiries;
  if (followUps.length === 0 && !firstEnquiry) {
    return (
      <Panel label={t('followUp:title')}>
        <View style={styles.row}>
          <Icon icon={CircleCheck} tone="success" />
          <Text tone="secondary" style={styles.fill}>
            {t('followUp:none')}
          </Text>
        </View>
      </Panel>
    );
  }

  const countText = joinDetails([
    followUps.length > 0 && t('common:studentCount', { count: followUps.length }),
    enquiries.length > 0 && t('enquiries:followUp.count', { count: enquiries.length }),
  ]);
  return (
    <Panel
      label={t('followUp:title')}
      style={styles.panel}
      trailing={
        <PanelLink
          label={countText}
          aria-label={`${t('followUp:seeAll')}, ${countText}`}
          onPress={() => router.push('/follow-up')}
        />
      }
    >
      {followUps.slice(0, VISIBLE_ROW_COUNT).map((followUp) => (
        <FollowUpCardRow key={followUp.summary.student.id} {...followUp} />
      ))}
      {firstEnquiry && (
        <EnquiryRow
          summary={firstEnquiry}
          avatarSize={40}
          actions={<EnquiryContactButtons summary={firstEnquiry} />}
          onPress={() => router.push(`/enquiries?enquiryId=${firstEnquiry.enquiry.id}`)}
        />
      )}
    </Panel>
  );
}

function FollowUpCardRow({ reason, summary }: FollowUp) {
  const { student, status, seatLabel, duePaise } = summary;
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const canRenew = useAccess('students') && reason !== 'feeDue';
  const hasDue = useAccess('fees') && duePaise > 0;
  const reasonTexts = [
    ...(reason === 'feeDue' ? [] : [describeTimeLeft(summary, today)]),
    ...(hasDue ? [describeDue(duePaise)] : []),
  ];
  return (
    <View style={styles.row}>
      <Pressable
        onPress={() => router.push(`/student/${student.id}`)}
        style={[styles.row, styles.fill, styles.target]}
      >
        {!isNarrow && <StudentAvatar student={student} size={40} />}
        <View style={styles.fill}>
          <Text variant="rowTitle" numberOfLines={1}>
            {getStudentName(student)}
          </Text>
          <Text variant="secondary">
            {seatLabel && `${seatLabel} · `}
            <Text variant="secondaryStrong" tone={hasDue ? 'error' : STATUS_TEXT_TONES[status]}>
              {reasonTexts.join(' · ')}
            </Text>
          </Text>
        </View>
      </Pressable>
      {canRenew && <RenewButton student={student} />}
      {!canRenew && hasDue && <CollectButton student={student} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  target: { minHeight: MIN_TOUCH_SIZE },
});
