import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { EditMembershipScreen } from '../../../src/features/enrolment/EditMembershipScreen';
import { t } from '../../../src/i18n';

export default function EditMembershipRoute() {
  const parameters = useLocalSearchParams<{ membershipId: string; correct?: string }>();
  return (
    <LibraryGate title={t('enrolment:edit.title')} requirement="students" skeletonShape="panel">
      <EditMembershipScreen {...parameters} />
    </LibraryGate>
  );
}
