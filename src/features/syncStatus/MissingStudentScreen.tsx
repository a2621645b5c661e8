import { router } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState, Header, RecordNotFoundScreen, Screen } from '../../components';
import { useFeedback } from '../../hooks/useFeedback';
import { useRejectionText } from '../../hooks/useRejectionText';
import { useRejectedEntries } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';

interface MissingStudentScreenProps {
  title: string;
  studentId: string;
}

/** A student's page stays open when the server rejects their admission, and says so. */
export function MissingStudentScreen({ title, studentId }: MissingStudentScreenProps) {
  const admission = useRejectedEntries().find(
    ({ entry: { input } }) => 'student' in input && input.student.id === studentId,
  );
  const reason = useRejectionText(admission);
  const { dismissSnackbar } = useFeedback();
  const isRejected = admission !== undefined;

  // The admission's snackbar would still say that the student was added.
  useEffect(() => {
    if (isRejected) dismissSnackbar();
  }, [isRejected, dismissSnackbar]);

  if (!admission) return <RecordNotFoundScreen title={title} recordName="Student" />;

  const name = admission.entry.studentName ?? t('syncStatus:entry.unnamedStudent');
  return (
    <Screen header={<Header title={title} hasBackButton />}>
      <EmptyState
        illustration="cloud"
        title={t('syncStatus:rejectedAdmission', { name })}
        message={t('syncStatus:rejectedAdmission.message', { reason })}
        action={{
          label: t('syncStatus:rejectedAdmission.action'),
          onPress: () => router.replace('/sync'),
        }}
      />
    </Screen>
  );
}
