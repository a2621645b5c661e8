import type { SeatPreset } from '../../domain';

export interface FormParameters extends SeatPreset {
  /** The `mutationId` of the "Not saved" entry to correct. */
  correct?: string;
}

export function buildFormHref(
  pathname: string,
  { seatId, shiftId, correct }: Partial<Record<keyof FormParameters, string | null>>,
): string {
  const query = Object.entries({ seatId, shiftId, correct })
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .join('&');
  return query ? `${pathname}?${query}` : pathname;
}
