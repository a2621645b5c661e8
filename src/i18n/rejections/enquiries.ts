import type { EnquiryRejection } from '../../domain/enquiries';
import { t } from '../translate';
import { formatAttribution, type RejectionDescribers } from './describers';

export const ENQUIRY_DESCRIBERS: RejectionDescribers<EnquiryRejection> = {
  duplicateEnquiry: ({ enquiryId }, { view }) =>
    t('enquiries:rejection.duplicate', {
      name: view?.getRecord('enquiries', enquiryId)?.name ?? t('enquiries:unknownName'),
    }),
  enquiryChanged: ({ change }, context) =>
    t('enquiries:rejection.changed', formatAttribution(change, context)),
  enquiryAdmitted: ({ change }, context) =>
    t('enquiries:rejection.admitted', formatAttribution(change, context)),
};
