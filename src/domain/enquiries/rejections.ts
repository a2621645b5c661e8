import type { Attribution } from '../mutations/attribution';

export type EnquiryRejection =
  | { code: 'duplicateEnquiry'; enquiryId: string }
  | { code: 'enquiryChanged'; change: Attribution }
  | { code: 'enquiryAdmitted'; change: Attribution };
