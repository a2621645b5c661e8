import type { Period } from '../common/dates';

export type PauseRejection =
  | { code: 'invalidPause' }
  | { code: 'pauseOutsideMembership' }
  | { code: 'pauseBackdated' }
  | { code: 'pauseEnded' }
  | { code: 'differenceAboveFee' }
  | ({ code: 'pauseOverlap' } & Period)
  | ({ code: 'pauseOutsidePeriod' } & Period);
