import { useState } from 'react';

import { useConfirm, useSnackbar } from '../../../components';
import { formatCount, formatRupees } from '../../../domain';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToday } from '../../../hooks/useToday';
import { ColumnsStep } from '../ColumnsStep';
import { createImportChoices } from '../../../registers/planning/importChoices';
import type { ImportSummary } from '../../../registers/planning/importSummary';
import { hasRequiredColumns } from '../../../registers/reading/columns';
import type { ReadingChoices } from '../../../registers/reading/readRegister';
import type { RowCells } from '../../../registers/reading/readRow';
import { getSourceName, type RegisterSource } from '../registerSource';
import { DefaultsSection } from './DefaultsSection';
import { MoneyPanel } from './MoneyPanel';
import { PreviewScreen, type PreviewTab } from './PreviewScreen';
import { ReadingSection } from './ReadingSection';
import { UnknownSection } from './UnknownSection';
import { useImportPreview, type ImportPreview } from './useImportPreview';
import { useSaveImport } from './useSaveImport';

interface PreviewStepProps {
  source: RegisterSource;
  /** `null` returns to the choice of a file. */
  onSourceChange: (source: RegisterSource | null) => void;
  /** Called once no row is left to import or to fix. */
  onImported: (summary: ImportSummary) => void;
}

/** Holds the user's corrections and choices from the first preview to the import. */
export function PreviewStep({ source, onSourceChange, onImported }: PreviewStepProps) {
  const { table } = source;
  const today = useToday();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [readingChoices, setReadingChoices] = useState<ReadingChoices>({
    mapping: table.recognisedMapping,
  });
  const [choices, setChoices] = useState(() => createImportChoices(today));
  const [isColumnsOpen, setIsColumnsOpen] = useState(false);
  const [tab, setTab] = useState<PreviewTab>('summary');
  const { preview, isChecking, progress, refreshPreview } = useImportPreview(
    table,
    readingChoices,
    choices,
  );
  const { saveImport, progress: saveProgress, error } = useSaveImport();
  const { mapping, editsByRowNumber, skippedRowNumbers = [] } = readingChoices;
  const hasUnsavedEdits = Boolean(
    preview?.plan.rows.some(
      ({ state, entry }) =>
        (state === 'ready' || state === 'problem') && editsByRowNumber?.[entry.rowNumber],
    ),
  );
  useDiscardGuard(hasUnsavedEdits);

  function updateReading(changes: Partial<ReadingChoices>) {
    setReadingChoices((previous) => ({ ...previous, ...changes }));
  }

  function handleRowChange(rowNumber: number, edits: RowCells | null) {
    const otherRowNumbers = skippedRowNumbers.filter((other) => other !== rowNumber);
    if (edits === null)
      return updateReading({ skippedRowNumbers: [...otherRowNumbers, rowNumber] });
    updateReading({
      skippedRowNumbers: otherRowNumbers,
      editsByRowNumber: {
        ...editsByRowNumber,
        [rowNumber]: { ...editsByRowNumber?.[rowNumber], ...edits },
      },
    });
  }

  async function handleImport({ plan, summary }: ImportPreview) {
    const studentsText = formatCount(summary.studentCount, 'student');
    const isConfirmed = await requestConfirmation({
      title: `Import ${studentsText}?`,
      message: `${formatRupees(summary.paidPaise)} will be recorded as paid, and ${formatRupees(summary.duePaise)} as due. An import cannot be undone in one step.`,
      confirmLabel: 'Import',
    });
    if (!isConfirmed) return;
    const isSaved = await saveImport(plan.mutations, summary.studentCount);
    if (isSaved && !plan.rows.some((row) => row.state === 'problem')) return onImported(summary);
    refreshPreview();
    if (!isSaved) return;
    setTab('problem');
    showSnackbar(`${studentsText} added`);
  }

  if (isColumnsOpen || !hasRequiredColumns(mapping)) {
    return (
      <ColumnsStep
        source={source}
        initialMapping={mapping}
        onSave={(savedMapping) => {
          updateReading({ mapping: savedMapping });
          setIsColumnsOpen(false);
        }}
        onBack={() => (isColumnsOpen ? setIsColumnsOpen(false) : onSourceChange(null))}
      />
    );
  }

  return (
    <PreviewScreen
      sourceName={getSourceName(source)}
      preview={preview}
      isChecking={isChecking}
      checkProgress={progress}
      saveProgress={saveProgress}
      error={error}
      tab={tab}
      onTabChange={setTab}
      onRowChange={handleRowChange}
      onImport={handleImport}
      onRetry={refreshPreview}
    >
      {preview && (
        <>
          <MoneyPanel summary={preview.summary} />
          <UnknownSection
            groups={preview.plan.unknownGroups}
            choices={choices}
            onChange={setChoices}
          />
          <DefaultsSection preview={preview} choices={choices} onChange={setChoices} />
          <ReadingSection
            source={source}
            mapping={mapping}
            reading={preview.reading}
            hasUnsavedEdits={hasUnsavedEdits}
            onOpenColumns={() => setIsColumnsOpen(true)}
            onDateOrderChange={(dateOrder) => updateReading({ dateOrder })}
            onSourceChange={onSourceChange}
          />
        </>
      )}
    </PreviewScreen>
  );
}
