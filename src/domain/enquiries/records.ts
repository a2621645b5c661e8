import { z } from 'zod';

import { countPeriodDays, type LocalDate } from '../common/dates';
import { dateSchema, idSchema, mobileSchema, nameSchema, noteSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { encodeIssue } from '../common/validationIssues';
import type { Attribution } from '../mutations/attribution';
import { shiftIdsSchema } from '../plans/records';
import type { BaseRecord } from '../records';
import { maskAadhaarNumbers } from '../students/privacy/aadhaar';

export const enquiryFieldsSchema = z.strictObject({
  name: nameSchema.overwrite(maskAadhaarNumbers),
  mobile: mobileSchema,
  shiftIds: shiftIdsSchema,
  note: noteSchema.overwrite(maskAadhaarNumbers),
  callBackOn: dateSchema.nullable(),
});

export type EnquiryFields = z.infer<typeof enquiryFieldsSchema>;

/** A trial lends a seat without holding it, so no sale conflicts with one. */
export const trialSchema = z
  .strictObject({ seatId: idSchema, startDate: dateSchema, endDate: dateSchema })
  .refine(
    (period) => period.startDate <= period.endDate && countPeriodDays(period) <= LIMITS.trialDays,
    encodeIssue('outOfRange', { minimum: 1, maximum: LIMITS.trialDays }),
  );

export type Trial = z.infer<typeof trialSchema>;

export const ENQUIRY_STATUSES = ['waiting', 'onTrial', 'admitted', 'closed'] as const;
export type EnquiryStatus = (typeof ENQUIRY_STATUSES)[number];

export interface Enquiry extends BaseRecord, EnquiryFields {
  askedOn: LocalDate;
  /** Orders the waiting list. */
  askedAtMs: number;
  /** It stays after its end date, until the enquiry is admitted, closed or waiting again. */
  trial: Trial | null;
  /** The date of admission or of closing; `null` while the enquiry is open. */
  closedOn: LocalDate | null;
  /** The student that the enquiry became. */
  studentId: string | null;
  /** A conflict reports it. */
  lastChange: Attribution;
}

export function isEnquiryOpen(enquiry: Enquiry): boolean {
  return enquiry.closedOn === null;
}

export function getEnquiryStatus(enquiry: Enquiry): EnquiryStatus {
  if (isEnquiryOpen(enquiry)) return enquiry.trial ? 'onTrial' : 'waiting';
  return enquiry.studentId ? 'admitted' : 'closed';
}

export function getEnquiryFields(fields: EnquiryFields): EnquiryFields {
  const { name, mobile, shiftIds, note, callBackOn } = fields;
  return { name, mobile, shiftIds, note, callBackOn };
}
