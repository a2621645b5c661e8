import { useState } from 'react';

import { useConfirm, useSnackbar } from '../../../components';
import { formatRupees } from '../../../domain';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToday } from '../../../hooks/useToday';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { t } from '../../../i18n';
import { createImportChoices, type ImportChoices } from '../../../registers/planning/importChoices';
import type { ImportSummary } from '../../../registers/planning/importSummary';
import type { ImportPreview } from '../../../registers/previewImport';
import { findMissingField } from '../../../registers/reading/columns';
import type { RowCells } from '../../../registers/reading/fields';
import { listRegisterColumns, type ReadingChoices } from '../../../registers/reading/readRegister';
import { ColumnsStep } from '../ColumnsStep';
import type { RegisterSource } from '../registerSource';
import { DefaultsSection } from './DefaultsSection';
import { MoneyPanel } from './MoneyPanel';
import { PreviewScreen, type PreviewTab } from './PreviewScreen';
import { countOpenQuestions, QuestionsPanel } from './QuestionsPanel';
import { ReadingSection } from './ReadingSection';
import { UnknownSection } from './UnknownSection';
import { useImportPreview, type PreviewRequest } from './useImportPreview';
import { useSaveImport } from './useSaveImport';

interface PreviewStepProps {
  source: RegisterSource;
  /** Returns to the choice of a file. */
  onClose: () => void;
  /** Called once no row is left to import or to fix. */
  onImported: (summary: ImportSummary) => void;
}

function describeConsequences({ summary, questions }: ImportPreview): string {
  const { paidPaise, duePaise, heldPaise } = summary;
  const openCount = countOpenQuestions(questions);
  const sentences = [
    t('importExport:confirm.money', { paid: formatRupees(paidPaise), due: formatRupees(duePaise) }),
    heldPaise > 0 && t('importExport:confirm.held', { amount: formatRupees(heldPaise) }),
    openCount > 0 && t('importExport:questions.open', { count: openCount }),
    t('importExport:confirm.final'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Holds the user's answers and corrections from the first preview to the import. */
export function PreviewStep({ source, onClose, onImported }: PreviewStepProps) {
  const today = useToday();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [request, setRequest] = useState<PreviewRequest>(() => ({
    readingChoices: {},
    choices: createImportChoices(today),
  }));
  const [isColumnsOpen, setIsColumnsOpen] = useState(false);
  const [tab, setTab] = useState<PreviewTab>('summary');
  const { preview, isChecking, progress } = useImportPreview(source.register, request);
  const { saveImport, progress: saveProgress, error } = useSaveImport();
  const { readingChoices, choices } = request;
  const { editsByRowId, isSkippedByRowId } = readingChoices;
  const columns = listRegisterColumns(source.register, readingChoices);
  const hasUnsavedEdits = Boolean(
    preview?.plan.rows.some(
      ({ state, entry }) =>
        (state === 'ready' || state === 'problem') && editsByRowId?.[entry.rowId],
    ),
  );
  useDiscardGuard(hasUnsavedEdits);
  useWakeLock(isChecking || saveProgress !== null);

  function updateReading(changes: ReadingChoices) {
    setRequest({ ...request, readingChoices: { ...readingChoices, ...changes } });
  }

  function updateChoices(nextChoices: ImportChoices) {
    setRequest({ ...request, choices: nextChoices });
  }

  function refreshPreview() {
    setRequest((previous) => ({ ...previous }));
  }

  function handleRowChange(rowId: string, edits: RowCells | null) {
    const rowEdits = { ...editsByRowId?.[rowId], ...edits };
    updateReading({
      isSkippedByRowId: { ...isSkippedByRowId, [rowId]: edits === null },
      ...(edits && { editsByRowId: { ...editsByRowId, [rowId]: rowEdits } }),
    });
  }

  async function handleImport(shownPreview: ImportPreview) {
    const { plan, summary } = shownPreview;
    const count = summary.studentCount;
    const isConfirmed = await requestConfirmation({
      title: t('importExport:confirm.title', { count }),
      message: describeConsequences(shownPreview),
      confirmLabel: t('importExport:confirm.button'),
    });
    if (!isConfirmed) return;
    const isSaved = await saveImport(plan.mutations, count);
    if (isSaved && !plan.rows.some((row) => row.state === 'problem')) return onImported(summary);
    refreshPreview();
    if (!isSaved) return;
    setTab('problem');
    showSnackbar(t('importExport:done.title', { count }));
  }

  if (isColumnsOpen || findMissingField(columns)) {
    return (
      <ColumnsStep
        sourceName={source.name}
        initialColumns={columns}
        onSave={(columnChoices) => {
          updateReading({ columns: { ...readingChoices.columns, ...columnChoices } });
          setIsColumnsOpen(false);
        }}
        onBack={() => (isColumnsOpen ? setIsColumnsOpen(false) : onClose())}
      />
    );
  }

  return (
    <PreviewScreen
      sourceName={source.name}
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
          <QuestionsPanel
            questions={preview.questions}
            columns={columns}
            choices={readingChoices}
            onChange={updateReading}
          />
          <MoneyPanel summary={preview.summary} />
          <UnknownSection
            groups={preview.plan.unknownGroups}
            choices={choices}
            onChange={updateChoices}
          />
          <DefaultsSection preview={preview} choices={choices} onChange={updateChoices} />
          <ReadingSection
            columns={columns}
            reading={preview.reading}
            hasUnsavedEdits={hasUnsavedEdits}
            onOpenColumns={() => setIsColumnsOpen(true)}
            onDateOrderChange={(dateOrder) => updateReading({ dateOrder })}
            onClose={onClose}
          />
        </>
      )}
    </PreviewScreen>
  );
}
