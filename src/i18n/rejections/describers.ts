import type { LibraryView, LocalDate, Rejection } from '../../domain';

export interface RejectionContext {
  /** Resolves the ids that the member can read; `null` for a library that is not open. */
  view: LibraryView | null;
  today: LocalDate;
}

export type RejectionDescribers<AreaRejection extends Rejection> = {
  [Variant in AreaRejection as Variant['code']]: (
    rejection: Variant,
    context: RejectionContext,
  ) => string;
};
