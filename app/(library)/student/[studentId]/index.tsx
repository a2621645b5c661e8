import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { StudentDetailScreen } from '../../../../src/features/students/StudentDetailScreen';

export default function StudentDetailRoute() {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <LibraryGate
      title="Student"
      dataScope={{ studentId }}
      requirement={['students', 'fees', 'seats']}
      skeletonShape="panel"
    >
      <StudentDetailScreen studentId={studentId} />
    </LibraryGate>
  );
}
