import { getSeatLabelKey, joinDetails, type Seat } from '../../domain';
import { listDraftCells, type RoomDraft } from '../../domain/rooms';
import { t } from '../../i18n';

export function listPlacedLabels(draft: RoomDraft): readonly string[] {
  return draft.labels.slice(0, listDraftCells(draft).filter(Boolean).length);
}

/** 60 seats · S1 – S60 · 12 left for another room */
export function describeDraft(draft: RoomDraft, seatsByLabelKey: ReadonlyMap<string, Seat>) {
  const labels = listPlacedLabels(draft);
  const isNew = (label: string) => !seatsByLabelKey.has(getSeatLabelKey(label));
  const newCount = labels.filter(isNew).length;
  const surplusCount = draft.labels.length - labels.length;
  return joinDetails([
    t('common:seatCount', { count: labels.length }),
    labels.length > 1 &&
      t('seatMutations:labelRange', {
        firstLabel: labels[0] ?? '',
        lastLabel: labels.at(-1) ?? '',
      }),
    newCount > 0 && t('rooms:newCount', { seatCount: newCount }),
    surplusCount > 0 && t('rooms:surplusCount', { seatCount: surplusCount }),
  ]);
}
