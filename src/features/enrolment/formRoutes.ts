import { dateSchema, type SeatPreset } from '../../domain';

/** The query parameters of a form's route. */
export interface FormParameters {
  seatId?: string;
  shiftId?: string;
  /** The choices that the Renew sheet hands to the full form. */
  periodCount?: string;
  startDate?: string;
  /** The enquiry to admit. */
  enquiryId?: string;
  /** Of a new student whose money was taken before they were saved. */
  name?: string;
  mobile?: string;
  /** The `mutationId` of the "Not saved" entry to correct. */
  correct?: string;
}

/** Stands for a `shiftId` of `null`, since an absent parameter means that no shift was chosen. */
const FULL_DAY_PARAMETER = 'fullDay';

export function buildFormHref(
  pathname: string,
  {
    seatId,
    shiftId,
    periodCount,
    startDate,
    enquiryId,
    name,
    mobile,
    correct,
  }: SeatPreset & Omit<FormParameters, 'shiftId'>,
): string {
  const parameters = {
    seatId,
    shiftId: shiftId === null ? FULL_DAY_PARAMETER : shiftId,
    periodCount,
    startDate,
    enquiryId,
    name,
    mobile,
    correct,
  };
  const query = Object.entries(parameters)
    .flatMap(([key, value]) => (value ? [`${key}=${encodeURIComponent(value)}`] : []))
    .join('&');
  return query ? `${pathname}?${query}` : pathname;
}

export function parseSeatPreset({ seatId, shiftId }: FormParameters): SeatPreset {
  return { seatId, shiftId: shiftId === FULL_DAY_PARAMETER ? null : shiftId || undefined };
}

export function parsePeriodPreset({ periodCount, startDate }: FormParameters) {
  const parsedDate = dateSchema.safeParse(startDate).data;
  return {
    periodCount: Math.trunc(Number(periodCount)) || 1,
    ...(parsedDate && { startDate: parsedDate }),
  };
}
