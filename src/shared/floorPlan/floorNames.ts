import type { Floor } from '../../domain/rooms';
import { t } from '../../i18n';

export function getFloorName({ room }: Floor): string {
  return room?.name ?? t('rooms:otherSeats');
}

export function listFloorOptions(floors: readonly Floor[]) {
  return floors.map((floor) => ({ value: floor.id, label: getFloorName(floor) }));
}
