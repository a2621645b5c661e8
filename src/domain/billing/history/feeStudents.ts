import type { LocalDate } from '../../common/dates';
import { normalizeSearchText } from '../../common/text';
import { getRenewalQuote } from '../../memberships/pricing/renewalQuote';
import { listStudentSummaries, type StudentSummary } from '../../students/lists/studentRoster';
import { createStudentFilter } from '../../students/lists/studentSearch';
import type { LibraryView } from '../../view/LibraryView';

/** More would push the invoices off the screen. */
const MAX_STUDENT_COUNT = 3;

export interface FeeStudent {
  summary: StudentSummary;
  /** One more period. `null` when it has no price. */
  renewalPaise: number | null;
}

/** The best matches of a search in Fee History who can be renewed or collected from. */
export function searchFeeStudents(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): FeeStudent[] {
  if (normalizeSearchText(searchText) === '') return [];
  const filterStudents = createStudentFilter(view, searchText);
  return filterStudents(listStudentSummaries(view, today))
    .filter(({ status, duePaise }) => status !== 'left' || duePaise > 0)
    .slice(0, MAX_STUDENT_COUNT)
    .map((summary) => ({
      summary,
      renewalPaise: getRenewalQuote(view, today, summary.student.id)?.totalPaise ?? null,
    }));
}

/** A renewal collects earlier dues too, so it comes first once the membership is running out. */
export function getFeeAction(
  { status, duePaise }: StudentSummary,
  canRenew: boolean,
): 'renew' | 'collect' | null {
  const isRenewable = canRenew && status !== 'left';
  if (isRenewable && (status !== 'active' || duePaise === 0)) return 'renew';
  return duePaise > 0 ? 'collect' : null;
}
