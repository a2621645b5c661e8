import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { Button } from '../../components';
import type { EnquirySummary } from '../../domain/enquiries';
import { useLibrary } from '../../hooks/useLibrary';
import { getSeatLabel, t } from '../../i18n';
import { CallAndWhatsAppButtons } from '../messages/CallAndWhatsAppButtons';
import { useOpenDialer, useOpenWhatsApp } from '../messages/useContactActions';
import { buildEnquiryMessage } from './enquiryText';

/** Renders nothing for an erased enquiry. */
export function EnquiryContactButtons({ summary }: { summary: EnquirySummary }) {
  const { view } = useLibrary();
  const openDialer = useOpenDialer();
  const openWhatsApp = useOpenWhatsApp();
  const { name, mobile } = summary.enquiry;
  if (mobile === '') return null;
  return (
    <CallAndWhatsAppButtons
      name={name}
      onCall={() => openDialer(mobile)}
      onWhatsApp={() => openWhatsApp(mobile, buildEnquiryMessage(view, summary))}
    />
  );
}

interface AdmitButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'compact' | 'style'
> {
  summary: EnquirySummary;
  /** Called first, so that a sheet can close. */
  onNavigate?: () => void;
}

/** Opens Add Student on the offered or lent seat. */
export function AdmitButton({ summary, onNavigate, ...buttonProps }: AdmitButtonProps) {
  const { view } = useLibrary();
  const { enquiry, offer, isTrialSeatTaken } = summary;
  const seatId = offer?.seat.id ?? (isTrialSeatTaken ? undefined : enquiry.trial?.seatId);

  function openAdmission() {
    onNavigate?.();
    router.push(`/student/new?enquiryId=${enquiry.id}${seatId ? `&seatId=${seatId}` : ''}`);
  }

  return (
    <Button
      {...buttonProps}
      label={
        seatId
          ? t('enquiries:admitOnSeat', { seat: getSeatLabel(view, seatId) })
          : t('enquiries:admit')
      }
      onPress={openAdmission}
    />
  );
}
