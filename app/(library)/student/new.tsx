import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../src/components';
import { AddStudentScreen } from '../../../src/features/enrolment/AddStudentScreen';
import { t } from '../../../src/i18n';

export default function AddStudentRoute() {
  const parameters = useLocalSearchParams<{
    seatId?: string;
    shiftId?: string;
    enquiryId?: string;
    name?: string;
    mobile?: string;
    correct?: string;
  }>();
  return (
    <LibraryGate
      title={t('enrolment:add.title')}
      dataScope="desk"
      requirement="students"
      skeletonShape="panel"
    >
      <AddStudentScreen {...parameters} />
    </LibraryGate>
  );
}
