import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { EditMembershipScreen } from '../../../src/features/enrolment/EditMembershipScreen';

export default function EditMembershipRoute() {
  const parameters = useLocalSearchParams<{ membershipId: string; correct?: string }>();
  return (
    <LibraryGate title="Edit membership" requirement="students" skeletonShape="panel">
      <EditMembershipScreen {...parameters} />
    </LibraryGate>
  );
}
