import { useState } from 'react';

import { DoneStep } from './DoneStep';
import type { ImportSummary } from '../../registers/planning/importSummary';
import { PreviewStep } from './preview/PreviewStep';
import type { RegisterSource } from './registerSource';
import { SourceStep } from './SourceStep';

export function ImportScreen() {
  const [source, setSource] = useState<RegisterSource | null>(null);
  const [importedSummary, setImportedSummary] = useState<ImportSummary | null>(null);

  if (importedSummary) return <DoneStep summary={importedSummary} />;
  if (!source) return <SourceStep onRead={setSource} />;
  return (
    <PreviewStep
      // Corrections belong to the rows of one sheet.
      key={source.table.sheet?.sheetNumber}
      source={source}
      onSourceChange={setSource}
      onImported={setImportedSummary}
    />
  );
}
