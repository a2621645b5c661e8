import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { EditStudentScreen } from '../../../../src/features/enrolment/EditStudentScreen';

export default function EditStudentRoute() {
  const parameters = useLocalSearchParams<{ studentId: string; correct?: string }>();
  return (
    <LibraryGate
      title="Edit student"
      dataScope={{ studentId: parameters.studentId }}
      requirement="students"
      skeletonShape="panel"
    >
      <EditStudentScreen {...parameters} />
    </LibraryGate>
  );
}
