import { useLocalSearchParams } from 'expo-router';

import { LibraryGate } from '../../src/components';
import { TemplateFormScreen } from '../../src/features/templates/TemplateFormScreen';
import { t } from '../../src/i18n';

export default function TemplateRoute() {
  const { templateId, correct } = useLocalSearchParams<{ templateId?: string; correct?: string }>();
  return (
    <LibraryGate title={t('templates:title')} requirement="templates" skeletonShape="panel">
      <TemplateFormScreen templateId={templateId} correctedMutationId={correct} />
    </LibraryGate>
  );
}
