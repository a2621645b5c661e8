import { useState } from 'react';

import { BottomSheet, SheetContent, Text } from '../../components';
import { getEnquirySummary, type EnquiryFields } from '../../domain/enquiries';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { EnquiryDetail } from './EnquiryDetail';
import { EnquiryForm } from './EnquiryForm';
import { TrialForm } from './TrialForm';

export type EnquiryRequest =
  | { step: 'add'; initialFields?: Partial<EnquiryFields>; correctedEntry?: RejectedEntry }
  | { step: 'detail' | 'edit' | 'trial'; enquiryId: string };

interface EnquirySheetProps {
  /** `null` while the sheet is closed. */
  request: EnquiryRequest | null;
  onClose: () => void;
  onAdded?: () => void;
}

export function EnquirySheet({ request, onClose, onAdded }: EnquirySheetProps) {
  return (
    <BottomSheet isOpen={request !== null} onClose={onClose}>
      {request && <EnquirySteps request={request} onClose={onClose} onAdded={onAdded} />}
    </BottomSheet>
  );
}

function EnquirySteps(props: EnquirySheetProps & { request: EnquiryRequest }) {
  const { onClose, onAdded } = props;
  const [request, setRequest] = useState(props.request);
  const enquiryId = request.step === 'add' ? undefined : request.enquiryId;
  const summary = useLibraryQuery(getEnquirySummary, enquiryId);
  const formProps = {
    onClose,
    onOpenEnquiry: (id: string) => setRequest({ step: 'detail', enquiryId: id }),
  };

  if (request.step === 'add') {
    const { initialFields, correctedEntry } = request;
    return (
      <EnquiryForm
        {...formProps}
        initialFields={initialFields}
        correctedEntry={correctedEntry}
        onSaved={onAdded}
      />
    );
  }
  if (!summary) {
    return (
      <SheetContent title={t('enquiries:title')}>
        <Text tone="secondary">{t('enquiries:rejection.notFound')}</Text>
      </SheetContent>
    );
  }
  const { enquiry } = summary;
  if (request.step === 'edit') return <EnquiryForm {...formProps} enquiry={enquiry} />;
  if (request.step === 'trial') return <TrialForm summary={summary} onSaved={onClose} />;
  return (
    <EnquiryDetail
      summary={summary}
      onStepChange={(step) => setRequest({ step, enquiryId: enquiry.id })}
      onClose={onClose}
    />
  );
}
