import type { LocalDate } from '../common/dates';
import type { MutationContext } from './definition';

/** Who made a change, and on which device date. */
export interface Attribution {
  userId: string;
  date: LocalDate;
}

export function getAttribution({ member, today }: MutationContext): Attribution {
  return { userId: member.userId, date: today };
}
