import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { EnquiriesScreen } from '../../src/features/enquiries/EnquiriesScreen';
import { t } from '../../src/i18n';

export default function EnquiriesRoute() {
  const { enquiryId, correct } = useLocalSearchParams<{ enquiryId?: string; correct?: string }>();
  return (
    <LibraryGate title={t('enquiries:title')} requirement="students">
      <EnquiriesScreen enquiryId={enquiryId} correctedMutationId={correct} />
    </LibraryGate>
  );
}
