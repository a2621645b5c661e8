import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { RejoinScreen } from '../../../../src/features/enrolment/RejoinScreen';

export default function RejoinRoute() {
  const parameters = useLocalSearchParams<{
    studentId: string;
    seatId?: string;
    shiftId?: string;
    correct?: string;
  }>();
  return (
    <LibraryGate title="Rejoin" requirement="students" skeletonShape="panel">
      <RejoinScreen {...parameters} />
    </LibraryGate>
  );
}
