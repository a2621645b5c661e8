import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { TemplateFormScreen } from '../../src/features/templates/TemplateFormScreen';

export default function TemplateRoute() {
  const { templateId, correct } = useLocalSearchParams<{ templateId?: string; correct?: string }>();
  return (
    <LibraryGate title="Template" requirement="templates" skeletonShape="panel">
      <TemplateFormScreen templateId={templateId} correctedMutationId={correct} />
    </LibraryGate>
  );
}
