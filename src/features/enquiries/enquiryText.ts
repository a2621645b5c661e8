import { joinDetails, type LibraryView, type LocalDate } from '../../domain';
import type { Enquiry, EnquirySummary } from '../../domain/enquiries';
import {
  formatDate,
  getSeatLabel,
  getShiftNames,
  getStudentName,
  runInLanguage,
  t,
} from '../../i18n';

export interface EnquiryAlert {
  text: string;
  tone: 'secondary' | 'warning' | 'error';
}

/** Erasing a student empties the mobile number of the enquiry that they came from. */
export function getEnquiryName({ name, mobile }: Enquiry): string {
  return getStudentName({ name, isErased: mobile === '' });
}

function describePosition({ position, offer }: EnquirySummary): string | undefined {
  if (position === undefined) return undefined;
  return position === 1 && offer
    ? t('enquiries:row.first')
    : t('enquiries:row.position', { position });
}

/** A row's second line. `isShiftShown` is false under a heading that names the shift. */
export function describeEnquiry(
  view: LibraryView,
  today: LocalDate,
  summary: EnquirySummary,
  isShiftShown = true,
): string {
  const { enquiry, status, offer, openingDate } = summary;
  const { shiftIds, trial, askedOn, closedOn } = enquiry;
  const shiftNames = isShiftShown && getShiftNames(view, shiftIds);
  if (closedOn) {
    const key = status === 'admitted' ? 'enquiries:row.admittedOn' : 'enquiries:row.closedOn';
    return joinDetails([shiftNames, t(key, { date: formatDate(closedOn, today) })]);
  }
  if (trial) return joinDetails([getSeatLabel(view, trial.seatId), shiftNames]);
  const seatText = offer
    ? t('enquiries:offer.isFree', { seat: offer.seat.label })
    : openingDate && t('enquiries:row.opening', { date: formatDate(openingDate, today) });
  const askedText = t('enquiries:row.asked', { date: formatDate(askedOn, today) });
  const text = joinDetails([shiftNames, describePosition(summary), seatText ?? askedText]);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function describeTrialEnd(endDate: LocalDate, today: LocalDate): EnquiryAlert {
  const date = formatDate(endDate, today);
  if (endDate === today) return { text: t('enquiries:row.trialEndsToday'), tone: 'warning' };
  return endDate < today
    ? { text: t('enquiries:row.trialEnded', { date }), tone: 'error' }
    : { text: t('enquiries:row.trialUntil', { date }), tone: 'secondary' };
}

function describeCallBack(callBackOn: LocalDate, today: LocalDate): EnquiryAlert {
  const date = formatDate(callBackOn, today);
  if (callBackOn === today) return { text: t('enquiries:row.callBackToday'), tone: 'warning' };
  return callBackOn < today
    ? { text: t('enquiries:row.callBackLate', { date }), tone: 'error' }
    : { text: t('enquiries:row.callBackOn', { date }), tone: 'secondary' };
}

export function listEnquiryAlerts(
  view: LibraryView,
  today: LocalDate,
  { enquiry, currentStudent, isTrialSeatTaken }: EnquirySummary,
): EnquiryAlert[] {
  const { trial, callBackOn, closedOn } = enquiry;
  if (closedOn) return [];
  if (currentStudent) return [{ text: t('enquiries:row.isStudent'), tone: 'warning' }];
  const alerts: EnquiryAlert[] = [];
  if (trial) alerts.push(describeTrialEnd(trial.endDate, today));
  if (trial && isTrialSeatTaken) {
    const seat = getSeatLabel(view, trial.seatId);
    alerts.push({ text: t('enquiries:row.trialSeatTaken', { seat }), tone: 'error' });
  }
  if (callBackOn) alerts.push(describeCallBack(callBackOn, today));
  return alerts;
}

/** The WhatsApp text, in the library's language for students. It is empty once the enquiry is closed. */
export function buildEnquiryMessage(view: LibraryView, { enquiry, offer }: EnquirySummary): string {
  if (enquiry.closedOn) return '';
  return runInLanguage(view.library.studentLanguage, () => {
    const values = { name: enquiry.name, library: view.library.name };
    if (offer)
      return t('enquiries:message.offer', {
        ...values,
        shift: getShiftNames(view, enquiry.shiftIds),
      });
    return t(enquiry.trial ? 'enquiries:message.trial' : 'enquiries:message.waiting', values);
  });
}
