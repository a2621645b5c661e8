import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { RoomScreen } from '../../src/features/rooms/RoomScreen';
import { t } from '../../src/i18n';

export default function RoomRoute() {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  return (
    <LibraryGate title={t('rooms:add')} dataScope="desk" requirement="seats" skeletonShape="panel">
      <RoomScreen roomId={roomId} />
    </LibraryGate>
  );
}
