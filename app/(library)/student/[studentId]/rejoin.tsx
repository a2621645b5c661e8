import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { RejoinScreen } from '../../../../src/features/enrolment/RejoinScreen';
import { t } from '../../../../src/i18n';

export default function RejoinRoute() {
  const parameters = useLocalSearchParams<{
    studentId: string;
    seatId?: string;
    shiftId?: string;
    correct?: string;
  }>();
  return (
    <LibraryGate title={t('enrolment:rejoin.title')} requirement="students" skeletonShape="panel">
      <RejoinScreen {...parameters} />
    </LibraryGate>
  );
}
