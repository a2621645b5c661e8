import type { Period } from '../common/dates';

/** Days of a membership that are not billed. They lie before its last day. */
export interface Pause extends Period {
  /** A closure has the same id on every student. */
  id: string;
  kind: 'pause' | 'closure';
  isSeatKept: boolean;
  reason: string;
}
