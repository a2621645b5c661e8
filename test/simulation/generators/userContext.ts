import type { LibraryView, LocalDate, Member, Mutation } from '../../../src/domain';
import type { Random } from '../random';

/** What a user sees on one phone. */
export interface UserContext {
  random: Random;
  view: LibraryView;
  member: Member;
  today: LocalDate;
}

/**
 * Builds a mutation as its form would, preconditions included, from `view` and `random` alone.
 * Returns `undefined` when the view has no record to act on.
 */
export type Generator = (context: UserContext) => Mutation | undefined;

export type WeightedGenerator = [weight: number, generator: Generator];
