import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { StudentDetailScreen } from '../../../../src/features/students/detail/StudentDetailScreen';
import { t } from '../../../../src/i18n';

export default function StudentDetailRoute() {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <LibraryGate
      title={t('students:detail.title')}
      dataScope={{ studentId }}
      requirement={['students', 'fees', 'seats']}
      skeletonShape="panel"
    >
      <StudentDetailScreen studentId={studentId} />
    </LibraryGate>
  );
}
