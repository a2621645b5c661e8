import type { Attribution } from '../billing/records';

export type EnquiryRejection =
  | { code: 'duplicateEnquiry'; enquiryId: string }
  | { code: 'enquiryChanged'; change: Attribution }
  | { code: 'enquiryAdmitted'; change: Attribution };
