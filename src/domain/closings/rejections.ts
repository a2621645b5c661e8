import type { Attribution } from '../mutations/attribution';

export type ClosingRejection =
  /** The member has closed on another phone, or their previous closing was refused. */
  | { code: 'closingOutdated' }
  | { code: 'entryClosed'; closed: Attribution }
  | { code: 'handoverChanged' };
