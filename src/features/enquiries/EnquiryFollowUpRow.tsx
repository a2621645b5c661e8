import type { EnquirySummary } from '../../domain/enquiries';
import { FollowUpPanel } from '../followUp/FollowUpPanel';
import { AdmitButton, EnquiryContactButtons } from './enquiryButtons';
import { EnquiryRow } from './EnquiryRow';

interface EnquiryFollowUpRowProps {
  summary: EnquirySummary;
  onPress: () => void;
}

export function EnquiryFollowUpRow({ summary, onPress }: EnquiryFollowUpRowProps) {
  return (
    <FollowUpPanel
      buttons={<AdmitButton compact variant="outline" summary={summary} />}
      contactButtons={<EnquiryContactButtons summary={summary} />}
    >
      <EnquiryRow summary={summary} onPress={onPress} />
    </FollowUpPanel>
  );
}
