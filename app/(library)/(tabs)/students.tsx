import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { STUDENT_STATUSES } from '../../../src/domain';
import { StudentsScreen } from '../../../src/features/students/list/StudentsScreen';
import { t } from '../../../src/i18n';

export default function StudentsRoute() {
  const { status, hasDues } = useLocalSearchParams<{ status?: string; hasDues?: string }>();
  return (
    <LibraryGate title={t('students:list.title')} dataScope="desk" requirement="students" isTab>
      <StudentsScreen
        linkedStatus={STUDENT_STATUSES.find((candidate) => candidate === status)}
        isDuesFilterLinked={hasDues === '1'}
      />
    </LibraryGate>
  );
}
