import type { SeatPreset } from '../../domain';

/** The query parameters of a form's route. */
export interface FormParameters {
  seatId?: string;
  shiftId?: string;
  /** The `mutationId` of the "Not saved" entry to correct. */
  correct?: string;
}

/** Stands for a `shiftId` of `null`, since an absent parameter means that no shift was chosen. */
const FULL_DAY_PARAMETER = 'fullDay';

export function buildFormHref(
  pathname: string,
  { seatId, shiftId, correct }: SeatPreset & Pick<FormParameters, 'correct'>,
): string {
  const parameters = { seatId, shiftId: shiftId === null ? FULL_DAY_PARAMETER : shiftId, correct };
  const query = Object.entries(parameters)
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .join('&');
  return query ? `${pathname}?${query}` : pathname;
}

export function parseSeatPreset({ seatId, shiftId }: FormParameters): SeatPreset {
  return { seatId, shiftId: shiftId === FULL_DAY_PARAMETER ? null : shiftId || undefined };
}
