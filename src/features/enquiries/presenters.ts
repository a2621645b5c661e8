import type { LibraryView } from '../../domain';
import type { ENQUIRY_MUTATIONS } from '../../domain/enquiries';
import { formatDate, formatPeriod, getSeatLabel, t } from '../../i18n';
import { createFormCorrection } from '../syncStatus/presenterParts';
import type {
  ActivityContext,
  Correction,
  CorrectionContext,
  Presenters,
} from '../syncStatus/presenterTypes';
import { getEnquiryName } from './enquiryText';
import { ENQUIRIES_SHEET } from './exportSheets';

type EnquiryReference = { enquiryId: string };

function getNameValues(view: LibraryView | null, enquiryId: string | undefined) {
  const enquiry = view?.getRecord('enquiries', enquiryId);
  if (!enquiry) return { name: t('enquiries:unknownName') };
  return { name: getEnquiryName(enquiry) };
}

function getLoggedName({ view, details }: ActivityContext) {
  return getNameValues(view, details.recordId);
}

function findEnquiryLink(
  { enquiryId }: EnquiryReference,
  { view }: CorrectionContext,
): Correction | null {
  if (!view.getRecord('enquiries', enquiryId)) return null;
  return { label: t('enquiries:open'), href: `/enquiries?enquiryId=${enquiryId}` };
}

const ENQUIRY_PRESENTERS: Presenters<typeof ENQUIRY_MUTATIONS> = {
  addEnquiry: {
    icon: 'student',
    describeEntry: ({ name, mobile, note }) => ({
      title: t('enquiries:entry.add', { name }),
      details: [mobile, note],
    }),
    getActivityTitle: (context) => t('enquiries:activity.add', getLoggedName(context)),
    findCorrection: (_input, context) => createFormCorrection('/enquiries', context),
  },
  editEnquiry: {
    icon: 'student',
    describeEntry: ({ enquiryId, changes }, { view, today }) => ({
      title: t('enquiries:entry.edit', getNameValues(view, enquiryId)),
      details: [
        changes.name,
        changes.mobile,
        changes.note,
        changes.callBackOn &&
          t('enquiries:row.callBackOn', { date: formatDate(changes.callBackOn, today) }),
      ],
    }),
    getActivityTitle: (context) => t('enquiries:activity.edit', getLoggedName(context)),
    findCorrection: findEnquiryLink,
  },
  setEnquiryTrial: {
    icon: 'seat',
    describeEntry: ({ enquiryId, trial }, { view, today }) => ({
      title: t(
        trial ? 'enquiries:entry.startTrial' : 'enquiries:entry.endTrial',
        getNameValues(view, enquiryId),
      ),
      details: trial ? [getSeatLabel(view, trial.seatId), formatPeriod(trial, today)] : [],
    }),
    getActivityTitle: (context) => t('enquiries:activity.trial', getLoggedName(context)),
    findCorrection: findEnquiryLink,
  },
  closeEnquiry: {
    icon: 'student',
    describeEntry: ({ enquiryId }, { view }) => ({
      title: t('enquiries:entry.close', getNameValues(view, enquiryId)),
    }),
    getActivityTitle: (context) => t('enquiries:activity.close', getLoggedName(context)),
    findCorrection: findEnquiryLink,
  },
  reopenEnquiry: {
    icon: 'student',
    describeEntry: ({ enquiryId }, { view }) => ({
      title: t('enquiries:entry.reopen', getNameValues(view, enquiryId)),
    }),
    getActivityTitle: (context) => t('enquiries:activity.reopen', getLoggedName(context)),
    findCorrection: findEnquiryLink,
  },
  deleteEnquiry: {
    icon: 'student',
    describeEntry: () => ({ title: t('enquiries:entry.delete') }),
    getActivityTitle: () => t('enquiries:activity.delete'),
    findCorrection: findEnquiryLink,
  },
};

export const ENQUIRY_PRESENTATION = {
  presenters: ENQUIRY_PRESENTERS,
  exportSheets: [ENQUIRIES_SHEET],
};
