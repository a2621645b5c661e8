import type { LocalDate } from '../common/dates';
import type { Language } from '../common/languages';
import { compareTextIgnoringCase } from '../common/text';
import { hasShiftIdOverlap } from '../plans/shifts';
import { listSeatHolds } from '../seats/seatHolds';
import { getStudentSummary, type StudentSummary } from '../students/lists/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { TEMPLATE_PURPOSES, type Template, type TemplatePurpose } from './records';
import {
  getTemplateLanguage,
  hasPlaceholder,
  listUnknownPlaceholders,
  TEMPLATE_PLACEHOLDERS,
  type TemplatePlaceholder,
} from './templates';

export interface MessageRequest {
  studentId: string;
  /** Listed before the purposes that follow from the student's status and due. */
  purpose?: TemplatePurpose;
  /** Listed first within each purpose. The default is the library's language for students. */
  language?: Language;
  canSeeDues: boolean;
}

/** The value of each placeholder; `undefined` where there is none, or the member may not see it. */
export interface MessageValues {
  name: string;
  seat: string | undefined;
  /** In paise. */
  due: number | undefined;
  end_date: LocalDate | undefined;
  library: string;
  upi: string | undefined;
}

export type UnavailableReason =
  | TemplatePlaceholder
  | 'nothingDue'
  | 'notEnded'
  | 'alreadyEnded'
  | 'seatTaken'
  | 'paused'
  | 'unknownPlaceholder';

export interface MessageChoices {
  values: MessageValues;
  /** The best fit first. */
  templates: Template[];
  /** Templates that would give a wrong or incomplete message. A placeholder names a missing value. */
  unavailableTemplates: { template: Template; reason: UnavailableReason }[];
}

export function isReminderPurpose(purpose: TemplatePurpose): boolean {
  return purpose === 'feeDue' || purpose === 'expiring' || purpose === 'expired';
}

/** Ordered by `purposes`, then with `language` first, then by title. */
function sortTemplates(
  view: LibraryView,
  purposes: readonly TemplatePurpose[],
  language = view.library.studentLanguage,
): Template[] {
  function getLanguageRank({ body }: Template): number {
    return getTemplateLanguage(body) === language ? 0 : 1;
  }

  return [...view.listRecords('templates')].sort(
    (first, second) =>
      purposes.indexOf(first.purpose) - purposes.indexOf(second.purpose) ||
      getLanguageRank(first) - getLanguageRank(second) ||
      compareTextIgnoringCase(first.title, second.title),
  );
}

export function listTemplates(view: LibraryView): Template[] {
  return sortTemplates(view, TEMPLATE_PURPOSES);
}

function rankPurposes(
  { student, status, duePaise }: StudentSummary,
  today: LocalDate,
  { purpose, canSeeDues }: MessageRequest,
): TemplatePurpose[] {
  const purposes: TemplatePurpose[] = purpose ? [purpose] : [];
  if (status === 'expired' || status === 'expiring') purposes.push(status);
  if (canSeeDues && duePaise > 0) purposes.push('feeDue');
  if (student.joinedOn === today) purposes.push('welcome');
  return [...purposes, 'other', ...TEMPLATE_PURPOSES];
}

/** A student who left early stopped on the day of leaving, whatever was sold. */
function findEndDate({ student, latestMembership }: StudentSummary): LocalDate | undefined {
  const endDate = latestMembership?.endDate;
  return endDate && student.leftAt && student.leftAt < endDate ? student.leftAt : endDate;
}

/** Whether another student holds the seat once this student's days are over. */
function isSeatTakenAfterwards(
  view: LibraryView,
  today: LocalDate,
  { student, latestMembership }: StudentSummary,
): boolean {
  if (!latestMembership) return false;
  return listSeatHolds(view, latestMembership.seatId).some(
    (hold) =>
      hold.studentId !== student.id &&
      hold.endDate >= today &&
      hasShiftIdOverlap(view.listRecords('shifts'), hold.shiftIds, latestMembership.shiftIds),
  );
}

function findUnavailableReason(
  { body, purpose }: Template,
  values: MessageValues,
  { hasEnded, isSeatTaken, isPaused }: Record<'hasEnded' | 'isSeatTaken' | 'isPaused', boolean>,
): UnavailableReason | undefined {
  if (isPaused && isReminderPurpose(purpose)) return 'paused';
  if (purpose === 'feeDue' && values.due === undefined) return 'due';
  if (purpose === 'feeDue' && values.due === 0) return 'nothingDue';
  if (purpose === 'expired' && !hasEnded) return 'notEnded';
  const isAboutCurrentPeriod =
    purpose === 'welcome' ||
    purpose === 'expiring' ||
    (purpose === 'paymentReceived' && hasPlaceholder(body, 'end_date'));
  if (isAboutCurrentPeriod && hasEnded) return 'alreadyEnded';
  if (isSeatTaken && (hasEnded || purpose === 'expiring') && hasPlaceholder(body, 'seat'))
    return 'seatTaken';
  if (listUnknownPlaceholders(body).length > 0) return 'unknownPlaceholder';
  return TEMPLATE_PLACEHOLDERS.find(
    (placeholder) => values[placeholder] === undefined && hasPlaceholder(body, placeholder),
  );
}

/** Returns `null` for a student who is not in the library. */
export function getMessageChoices(
  view: LibraryView,
  today: LocalDate,
  request: MessageRequest,
): MessageChoices | null {
  const summary = getStudentSummary(view, today, request.studentId);
  if (!summary) return null;
  const values = {
    name: summary.student.name,
    seat: summary.seatLabel || undefined,
    due: request.canSeeDues ? summary.duePaise : undefined,
    end_date: findEndDate(summary),
    library: view.library.name,
    upi: view.library.upiId || undefined,
  };
  const situation = {
    hasEnded: summary.status === 'expired' || summary.status === 'left',
    isSeatTaken: isSeatTakenAfterwards(view, today, summary),
    isPaused: summary.pause !== null,
  };
  const choices: MessageChoices = { values, templates: [], unavailableTemplates: [] };
  for (const template of sortTemplates(
    view,
    rankPurposes(summary, today, request),
    request.language,
  )) {
    const reason = findUnavailableReason(template, values, situation);
    if (reason) choices.unavailableTemplates.push({ template, reason });
    else choices.templates.push(template);
  }
  return choices;
}

export function getTemplate(view: LibraryView, _today: LocalDate, templateId: string | undefined) {
  return view.getRecord('templates', templateId);
}
