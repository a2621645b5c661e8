import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { EditStudentScreen } from '../../../../src/features/enrolment/EditStudentScreen';
import { t } from '../../../../src/i18n';

export default function EditStudentRoute() {
  const parameters = useLocalSearchParams<{ studentId: string; correct?: string }>();
  return (
    <LibraryGate
      title={t('enrolment:editStudent.title')}
      dataScope={{ studentId: parameters.studentId }}
      requirement="students"
      skeletonShape="panel"
    >
      <EditStudentScreen {...parameters} />
    </LibraryGate>
  );
}
