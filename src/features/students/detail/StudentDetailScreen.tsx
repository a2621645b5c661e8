import { useState } from 'react';

import { Banner, BottomSheet, Screen, SyncBanner } from '../../../components';
import { canCancelMembership, getStudentDetail } from '../../../domain';
import { useAccess, useLibrary, useLibraryQuery, useMember } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { AttendancePanel } from '../../attendance/AttendancePanel';
import { PauseForm } from '../../pauses/PauseForm';
import { PausesPanel } from '../../pauses/PausesPanel';
import { MissingStudentScreen } from '../../syncStatus/MissingStudentScreen';
import { CancelMembershipForm } from '../departure/CancelMembershipForm';
import { MembershipPanel } from './MembershipPanel';
import { MoneyPanel } from './MoneyPanel';
import { RenewalsPanel } from './RenewalsPanel';
import { StudentDetailsPanel } from './StudentDetailsPanel';
import { StudentFooter } from './StudentFooter';
import { StudentHeader } from './StudentHeader';
import { StudentHistory } from './StudentHistory';
import { StudentMenu } from './StudentMenu';
import { TermsPanel } from './TermsPanel';

export function StudentDetailScreen({ studentId }: { studentId: string }) {
  const { today } = useLibrary();
  const detail = useLibraryQuery(getStudentDetail, studentId);
  const canEdit = useAccess('students');
  const hasFeeAccess = useAccess('fees');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPauseOpen, setIsPauseOpen] = useState(false);
  const member = useMember();
  // The ids that the Cancel sheet offers; `null` while it is closed.
  const [offeredIds, setOfferedIds] = useState<string[] | null>(null);

  if (!detail) {
    return <MissingStudentScreen title={t('students:detail.title')} studentId={studentId} />;
  }

  const { summary } = detail;
  const { student, status } = summary;
  const cancellablePeriods = detail.history.filter(({ membership }) =>
    canCancelMembership(member, detail.records.memberships, membership, today),
  );
  const cancellableIds = cancellablePeriods.map(({ membership }) => membership.id);
  const hasMenu = canEdit || hasFeeAccess;
  const canPause = canEdit && (status === 'active' || status === 'expiring');
  const openPauseSheet = canPause ? () => setIsPauseOpen(true) : undefined;

  return (
    <Screen
      header={
        <StudentHeader
          student={student}
          canEdit={canEdit}
          onMenuPress={hasMenu ? () => setIsMenuOpen(true) : undefined}
        />
      }
      footer={
        <StudentFooter summary={summary} onPause={summary.pause ? undefined : openPauseSheet} />
      }
    >
      <SyncBanner />
      {student.isErased && <Banner message={t('students:detail.erased')} />}
      <MembershipPanel detail={detail} today={today} />
      <PausesPanel detail={detail} />
      <RenewalsPanel detail={detail} onCancel={(membershipId) => setOfferedIds([membershipId])} />
      {hasFeeAccess && <MoneyPanel detail={detail} />}
      <TermsPanel detail={detail} />
      <AttendancePanel studentId={student.id} />
      <StudentDetailsPanel student={student} />
      <StudentHistory history={detail.history} today={today} hasFeeAccess={hasFeeAccess} />
      {hasMenu && (
        <StudentMenu
          detail={detail}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onPause={openPauseSheet}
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
      <BottomSheet isOpen={isPauseOpen} onClose={() => setIsPauseOpen(false)}>
        <PauseForm summary={summary} onSaved={() => setIsPauseOpen(false)} />
      </BottomSheet>
    </Screen>
  );
}
