import type { LocalDate, Period } from '../common/dates';
import type { MembershipChange } from './records';

export type MembershipRejection =
  | { code: 'agreedPriceChanged'; pricePaise: number | null }
  | { code: 'invalidPeriod' }
  | ({ code: 'membershipOverlap'; membershipId: string } & Period)
  | { code: 'membershipChanged'; change?: MembershipChange & Period }
  | { code: 'membershipReleased'; change?: MembershipChange & Period }
  | { code: 'noPaidDays' }
  | { code: 'periodAboveInvoice'; latestEndDate: LocalDate }
  | { code: 'priceAboveInvoice' }
  | { code: 'planSeatMismatch' }
  | { code: 'planShiftMismatch' }
  | { code: 'priceMismatch' };
