import { router } from 'expo-router';

import { Button, Footer } from '../../../components';
import { formatRupees, type StudentSummary } from '../../../domain';
import { openCollectSheet, openRenewSheet } from '../../../hooks/studentSheets';
import { useAccess } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';

interface StudentFooterProps {
  summary: StudentSummary;
  /** Absent when the student cannot be paused now. A due takes its place in the footer. */
  onPause?: () => void;
}

export function StudentFooter({ summary, onPause }: StudentFooterProps) {
  const { student, status, duePaise } = summary;
  const studentId = student.id;
  const canCollect = useAccess('fees') && duePaise > 0;
  const canEnrol = useAccess('students') && !student.isErased;
  if (!canCollect && !canEnrol) return null;
  return (
    <Footer>
      {canCollect && (
        <Button
          variant={canEnrol ? 'outline' : 'accent'}
          label={t('students:detail.collect', { amount: formatRupees(duePaise) })}
          onPress={() => openCollectSheet({ studentId })}
        />
      )}
      {!canCollect && onPause && (
        <Button variant="outline" label={t('pauses:form.title')} onPress={onPause} />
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
}
