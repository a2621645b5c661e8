import type { LocalDate } from '../common/dates';
import { formatRupees } from '../common/money';
import { compareTextIgnoringCase } from '../common/text';
import { formatFullDate } from '../dateFormat';
import type { Library } from '../library/library';
import { getStudentSummary, type StudentSummary } from '../students/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { TEMPLATE_PURPOSES, type Template, type TemplatePurpose } from './records';
import {
  listUnknownPlaceholders,
  renderTemplate,
  TEMPLATE_PLACEHOLDERS,
  type TemplatePlaceholder,
  type TemplateValues,
} from './templates';

export interface MessageRequest {
  studentId: string;
  /** Listed before the purposes that follow from the student's status and due. */
  purpose?: TemplatePurpose;
  canSeeDues: boolean;
}

export interface FilledMessage {
  template: Template;
  text: string;
}

export type UnavailableReason =
  TemplatePlaceholder | 'nothingDue' | 'notEnded' | 'alreadyEnded' | 'unknownPlaceholder';

export interface MessageChoices {
  /** The best fit first. */
  messages: FilledMessage[];
  /** Templates that would give a wrong or incomplete message. A placeholder names a missing value. */
  unavailableTemplates: { template: Template; reason: UnavailableReason }[];
}

export function isReminderPurpose(purpose: TemplatePurpose): boolean {
  return purpose === 'feeDue' || purpose === 'expiring' || purpose === 'expired';
}

export function hasPlaceholder(templateBody: string, placeholder: TemplatePlaceholder): boolean {
  return renderTemplate(templateBody, { [placeholder]: '' }) !== templateBody;
}

/** Ordered by `purposes`, then by title. */
function sortTemplates(view: LibraryView, purposes: readonly TemplatePurpose[]): Template[] {
  return [...view.listRecords('templates')].sort(
    (first, second) =>
      purposes.indexOf(first.purpose) - purposes.indexOf(second.purpose) ||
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

function getTemplateValues(
  { student, seatLabel, duePaise, latestMembership }: StudentSummary,
  library: Library,
  canSeeDues: boolean,
): TemplateValues {
  return {
    name: student.name,
    seat: seatLabel || undefined,
    due: canSeeDues ? formatRupees(duePaise) : undefined,
    end_date: latestMembership ? formatFullDate(latestMembership.endDate) : undefined,
    library: library.name,
    upi: library.upiId || undefined,
  };
}

function findUnavailableReason(
  { body, purpose }: Template,
  values: TemplateValues,
  { status, duePaise }: StudentSummary,
): UnavailableReason | undefined {
  if (purpose === 'feeDue' && values.due === undefined) return 'due';
  if (purpose === 'feeDue' && duePaise === 0) return 'nothingDue';
  const hasEnded = status === 'expired' || status === 'left';
  if (purpose === 'expiring' && hasEnded) return 'alreadyEnded';
  if (purpose === 'expired' && !hasEnded) return 'notEnded';
  if (listUnknownPlaceholders(body).length > 0) return 'unknownPlaceholder';
  return TEMPLATE_PLACEHOLDERS.find(
    (placeholder) => values[placeholder] === undefined && hasPlaceholder(body, placeholder),
  );
}

export function getMessageChoices(
  view: LibraryView,
  today: LocalDate,
  request: MessageRequest,
): MessageChoices {
  const choices: MessageChoices = { messages: [], unavailableTemplates: [] };
  const summary = getStudentSummary(view, today, request.studentId);
  if (!summary) return choices;
  const values = getTemplateValues(summary, view.library, request.canSeeDues);
  for (const template of sortTemplates(view, rankPurposes(summary, today, request))) {
    const reason = findUnavailableReason(template, values, summary);
    if (reason) choices.unavailableTemplates.push({ template, reason });
    else choices.messages.push({ template, text: renderTemplate(template.body, values) });
  }
  return choices;
}
