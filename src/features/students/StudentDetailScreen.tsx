import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  BottomSheet,
  Button,
  Columns,
  DetailRow,
  Footer,
  Panel,
  Screen,
  StatTile,
  SyncBanner,
  Text,
} from '../../components';
import {
  canCancelMembership,
  formatMobile,
  formatRupees,
  getStudentDetail,
  type Student,
} from '../../domain';
import { openCollectSheet, openRenewSheet, openWaiveSheet } from '../../hooks/studentSheets';
import { useAccess, useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeReminder } from '../messages/describeReminder';
import { AttendancePanel } from '../attendance/AttendancePanel';
import { CancelMembershipForm } from './CancelMembershipForm';
import { MissingStudentScreen } from '../syncStatus/MissingStudentScreen';
import { MembershipPanel } from './MembershipPanel';
import { RenewalsPanel } from './RenewalsPanel';
import { StudentHeader } from './StudentHeader';
import { StudentHistory } from './StudentHistory';
import { StudentMenu } from './StudentMenu';

export function StudentDetailScreen({ studentId }: { studentId: string }) {
  const { today } = useLibrary();
  const detail = useLibraryQuery(getStudentDetail, studentId);
  const canEdit = useAccess('students');
  const hasFeeAccess = useAccess('fees');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const member = useMember();
  // The ids that the Cancel sheet offers; `null` while it is closed.
  const [offeredIds, setOfferedIds] = useState<string[] | null>(null);

  if (!detail) {
    return <MissingStudentScreen title={t('students:detail.title')} studentId={studentId} />;
  }

  const { student, status, duePaise } = detail.summary;
  const cancellablePeriods = detail.history.filter(({ membership }) =>
    canCancelMembership(member, detail.records.memberships, membership, today),
  );
  const cancellableIds = cancellablePeriods.map(({ membership }) => membership.id);
  const canCollect = hasFeeAccess && duePaise > 0;
  const canEnrol = canEdit && !student.isErased;
  const footer = (canCollect || canEnrol) && (
    <Footer>
      {canCollect && (
        <Button
          variant={canEnrol ? 'outline' : 'accent'}
          label={t('students:detail.collect', { amount: formatRupees(duePaise) })}
          onPress={() => openCollectSheet({ studentId })}
        />
      )}
      {canEnrol && status === 'left' && (
        <Button
          variant="accent"
          label={t('students:detail.rejoin')}
          onPress={() => router.push(`/student/${studentId}/rejoin`)}
        />
      )}
      {canEnrol && status !== 'left' && (
        <Button
          variant="accent"
          label={t('common:renew')}
          onPress={() => openRenewSheet({ studentId })}
        />
      )}
    </Footer>
  );

  return (
    <Screen
      header={
        <StudentHeader
          student={student}
          canEdit={canEdit}
          onMenuPress={() => setIsMenuOpen(true)}
        />
      }
      footer={footer}
    >
      <SyncBanner />
      {student.isErased && <Banner message={t('students:detail.erased')} />}
      <MembershipPanel detail={detail} today={today} />
      <RenewalsPanel detail={detail} onCancel={(membershipId) => setOfferedIds([membershipId])} />
      {hasFeeAccess && <AmountTiles paidPaise={detail.paidPaise} duePaise={duePaise} />}
      {canCollect && (
        <Button
          variant="text"
          compact
          icon={BadgePercent}
          label={t('students:detail.waive', { amount: formatRupees(duePaise) })}
          onPress={() => openWaiveSheet({ studentId })}
          style={styles.waiveButton}
        />
      )}
      <ContactPanel student={student} />
      <AttendancePanel studentId={student.id} />
      <StudentHistory history={detail.history} today={today} hasFeeAccess={hasFeeAccess} />
      {canEdit && (
        <StudentMenu
          detail={detail}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onCancelMembership={
            cancellableIds.length > 0 ? () => setOfferedIds(cancellableIds) : undefined
          }
        />
      )}
      <BottomSheet isOpen={offeredIds !== null} onClose={() => setOfferedIds(null)}>
        <CancelMembershipForm
          detail={detail}
          periods={cancellablePeriods.filter(({ membership }) =>
            offeredIds?.includes(membership.id),
          )}
          onSaved={() => setOfferedIds(null)}
        />
      </BottomSheet>
    </Screen>
  );
}

/** A longer amount does not fit in half the width of a 320 dp screen. */
const MAX_COLUMN_AMOUNT_LENGTH = 8;

function AmountTiles({ paidPaise, duePaise }: { paidPaise: number; duePaise: number }) {
  const paidText = formatRupees(paidPaise);
  const dueText = formatRupees(duePaise);
  const Layout =
    Math.max(paidText.length, dueText.length) > MAX_COLUMN_AMOUNT_LENGTH ? Fragment : Columns;
  return (
    <Layout>
      <StatTile label={t('students:detail.paid')} value={paidText} />
      <StatTile
        label={t('students:detail.due')}
        value={dueText}
        tone={duePaise > 0 ? 'error' : 'default'}
      />
    </Layout>
  );
}

function ContactPanel({ student: { altMobile, address, lastReminder } }: { student: Student }) {
  const { library, today } = useLibrary();
  if (!altMobile && !address && !lastReminder) return null;
  return (
    <Panel label={t('students:detail.contact')}>
      {altMobile !== '' && (
        <DetailRow label={t('students:detail.altMobile')} value={formatMobile(altMobile)} />
      )}
      {address !== '' && <DetailRow label={t('students:detail.address')} value={address} />}
      {lastReminder && (
        <Text variant="secondary">{describeReminder(lastReminder, library, today)}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  waiveButton: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
