import type { Attribution, LibraryView, LocalDate, Rejection } from '../../domain';
import { formatDate } from '../dateFormat';
import { getStaffName } from '../names';
import { t } from '../translate';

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

/** The values of a sentence that says who made a change, and when. */
export function formatAttribution(
  { userId, date }: Attribution,
  { view, today }: RejectionContext,
) {
  const name = view ? getStaffName(view.library, userId) : t('fees:change.someone');
  return { name, date: formatDate(date, today) };
}
