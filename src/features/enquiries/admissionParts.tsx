import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Banner, Button } from '../../components';
import { parseMobile, type MembershipDraft } from '../../domain';
import { findEnquiryByMobile } from '../../domain/enquiries';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { formatDate, t } from '../../i18n';
import type { StudentValues } from '../enrolment/formSchemas';
import { EnquirySheet, type EnquiryRequest } from './EnquirySheet';

/** For Add Student: names the enquiry that has the typed mobile number. */
export function SourceEnquiryBanner() {
  const { today } = useLibrary();
  const { control, setValue } = useFormContext<StudentValues>();
  const [name, mobileText] = useWatch({ control, name: ['student.name', 'student.mobile'] });
  const enquiry = useLibraryQuery(findEnquiryByMobile, parseMobile(mobileText));
  if (!enquiry) return null;
  const fillName = () => setValue('student.name', enquiry.name, { shouldValidate: true });
  return (
    <Banner
      message={t('enquiries:known.admitting', {
        name: enquiry.name,
        date: formatDate(enquiry.askedOn, today),
      })}
      action={name === '' ? { label: t('enquiries:known.useName'), onPress: fillName } : undefined}
    />
  );
}

interface WaitingListOfferProps {
  draft: MembershipDraft;
  onAdded: () => void;
}

/** For Add Student: turns what was typed into an enquiry. It renders nothing while a seat is free. */
export function WaitingListOffer({ draft, onAdded }: WaitingListOfferProps) {
  const { getValues } = useFormContext<StudentValues>();
  const [request, setRequest] = useState<EnquiryRequest | null>(null);
  const { isUnreserved, availability, shiftIds } = draft;
  const isFull = !isUnreserved && availability.options.length > 0 && availability.freeCount === 0;

  function openForm() {
    const { name, mobile, notes = '' } = getValues('student');
    setRequest({ step: 'add', initialFields: { name, mobile, shiftIds, note: notes } });
  }

  return (
    <>
      {isFull && (
        <Button
          variant="outline"
          icon={ListPlus}
          label={t('enquiries:full.add')}
          onPress={openForm}
        />
      )}
      <EnquirySheet request={request} onClose={() => setRequest(null)} onAdded={onAdded} />
    </>
  );
}
