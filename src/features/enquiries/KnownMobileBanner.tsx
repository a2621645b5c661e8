import { router } from 'expo-router';

import { Banner } from '../../components';
import { findMobileHolder } from '../../domain';
import { findEnquiryByMobile, isEnquiryOpen } from '../../domain/enquiries';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { formatDate, t } from '../../i18n';

interface KnownMobileBannerProps {
  mobile: string;
  /** The enquiry of the form, which is no match for itself. */
  enquiryId: string;
  onOpenEnquiry: (enquiryId: string) => void;
  onNavigate: () => void;
}

/** Names the enquiry or the student that already has `mobile`. */
export function KnownMobileBanner(props: KnownMobileBannerProps) {
  const { mobile, enquiryId, onOpenEnquiry, onNavigate } = props;
  const { view, today } = useLibrary();
  const enquiry = useLibraryQuery(findEnquiryByMobile, mobile);
  const student = findMobileHolder(view, mobile, '');
  const label = t('enquiries:known.view');

  if (enquiry && enquiry.id !== enquiryId && student?.leftAt !== null) {
    const messageKey = isEnquiryOpen(enquiry) ? 'enquiries:known.open' : 'enquiries:known.closed';
    return (
      <Banner
        tone="warning"
        message={t(messageKey, { name: enquiry.name, date: formatDate(enquiry.askedOn, today) })}
        action={{ label, onPress: () => onOpenEnquiry(enquiry.id) }}
      />
    );
  }
  if (!student) return null;
  const { id, name, leftAt } = student;

  function openStudent() {
    onNavigate();
    router.push(`/student/${id}`);
  }

  return (
    <Banner
      tone={leftAt ? 'info' : 'warning'}
      message={
        leftAt
          ? t('enquiries:known.leftStudent', { name, date: formatDate(leftAt, today) })
          : t('enquiries:known.student', { name })
      }
      action={{ label, onPress: openStudent }}
    />
  );
}
