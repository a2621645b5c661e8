import { useState } from 'react';

import type { ImportSummary } from '../../registers/planning/importSummary';
import { DoneStep } from './DoneStep';
import { PreviewStep } from './preview/PreviewStep';
import type { RegisterSource } from './registerSource';
import { SourceStep } from './SourceStep';

export function ImportScreen() {
  const [source, setSource] = useState<RegisterSource | null>(null);
  const [importedSummary, setImportedSummary] = useState<ImportSummary | null>(null);

  if (importedSummary) return <DoneStep summary={importedSummary} />;
  if (!source) return <SourceStep onRead={setSource} />;
  return (
    <PreviewStep source={source} onClose={() => setSource(null)} onImported={setImportedSummary} />
  );
}
