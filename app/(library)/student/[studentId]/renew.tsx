import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { RenewScreen } from '../../../../src/features/enrolment/renewal/RenewScreen';
import { t } from '../../../../src/i18n';

export default function RenewRoute() {
  const parameters = useLocalSearchParams<{
    studentId: string;
    seatId?: string;
    shiftId?: string;
    correct?: string;
  }>();
  return (
    <LibraryGate
      title={t('enrolment:renew.title')}
      dataScope={{ studentId: parameters.studentId }}
      requirement="students"
      skeletonShape="panel"
    >
      <RenewScreen {...parameters} />
    </LibraryGate>
  );
}
