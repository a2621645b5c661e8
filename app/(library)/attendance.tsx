import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import type { AttendanceLink } from '../../src/features/attendance/attendanceLink';
import { AttendanceScreen } from '../../src/features/attendance/AttendanceScreen';
import { t } from '../../src/i18n';

export default function AttendanceRoute() {
  const link = useLocalSearchParams<AttendanceLink>();
  return (
    <LibraryGate
      title={t('attendance:title')}
      dataScope="desk"
      requirement="seats"
      skeletonShape="panel"
    >
      <AttendanceScreen link={link} />
    </LibraryGate>
  );
}
