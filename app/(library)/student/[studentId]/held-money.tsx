import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../../../src/components';
import { HeldMoneyScreen } from '../../../../src/features/heldMoney/HeldMoneyScreen';
import { t } from '../../../../src/i18n';

export default function HeldMoneyRoute() {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <LibraryGate
      title={t('heldMoney:title')}
      dataScope={{ studentId }}
      requirement="fees"
      skeletonShape="panel"
    >
      <HeldMoneyScreen studentId={studentId} />
    </LibraryGate>
  );
}
