import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  Banner,
  bodyContentStyle,
  Button,
  Columns,
  ErrorState,
  Figure,
  Footer,
  Header,
  navigateBack,
  ProgressBar,
  Screen,
  Skeleton,
  TabStrip,
} from '../../../components';
import { formatCount, formatInteger, formatRupees } from '../../../domain';
import { ImportProgress } from '../ImportProgress';
import type { PlannedRow } from '../../../registers/planning/planImport';
import type { RowCells } from '../../../registers/reading/readRow';
import { PreviewRowList, type RowTab } from './PreviewRowList';
import type { ImportPreview, RowProgress } from './useImportPreview';

export type PreviewTab = 'summary' | RowTab;

const TITLE = 'Preview';

interface PreviewScreenProps {
  sourceName: string;
  preview: ImportPreview | null;
  isChecking: boolean;
  checkProgress: RowProgress | null;
  saveProgress: RowProgress | null;
  error: string | null;
  tab: PreviewTab;
  onTabChange: (tab: PreviewTab) => void;
  /** `null` skips the row. */
  onRowChange: (rowNumber: number, edits: RowCells | null) => void;
  onImport: (preview: ImportPreview) => Promise<void>;
  onRetry: () => void;
  /** The sections of the Summary tab. */
  children: ReactNode;
}

function splitRowsByTab(rows: readonly PlannedRow[]): Record<RowTab, PlannedRow[]> {
  return {
    problem: rows.filter(({ state }) => state === 'problem'),
    ready: rows.filter(({ state }) => state === 'ready'),
    excluded: rows.filter(({ state }) => state === 'skipped' || state === 'existing'),
  };
}

export function PreviewScreen(props: PreviewScreenProps) {
  const { sourceName, preview, isChecking, checkProgress, saveProgress, tab, onTabChange } = props;
  const rowsByTab = useMemo(() => splitRowsByTab(preview?.plan.rows ?? []), [preview]);

  if (!preview) {
    return (
      <Screen header={<Header title={TITLE} subtitle={sourceName} hasBackButton />}>
        {isChecking ? (
          <>
            <ProgressBar label="Checking rows" {...checkProgress} />
            <Skeleton shape="list" />
          </>
        ) : (
          <ErrorState
            title="The rows could not be checked"
            message="Nothing was saved. Try again."
            onRetry={props.onRetry}
          />
        )}
      </Screen>
    );
  }

  const { studentCount, duePaise } = preview.summary;
  const { dateOrderConflict, dateOrder } = preview.reading;
  const problemCount = rowsByTab.problem.length;
  const existingCount = rowsByTab.excluded.filter(({ state }) => state === 'existing').length;
  const progress = saveProgress ?? checkProgress;

  function renderFooterContent(shownPreview: ImportPreview) {
    if (progress)
      return (
        <ProgressBar
          label={saveProgress ? 'Saving on this phone' : 'Checking rows'}
          {...progress}
        />
      );
    if (studentCount === 0)
      return <Button variant="outline" label="Close" onPress={navigateBack} />;
    return (
      <Button
        variant="accent"
        label={`Import ${formatCount(studentCount, 'student')}`}
        disabled={isChecking}
        onPress={() => props.onImport(shownPreview)}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title={TITLE} subtitle={sourceName} hasBackButton>
          <Columns>
            <Figure tone="onHeader" value={formatInteger(studentCount)} label="Ready to add" />
            <Figure tone="onHeaderAccent" value={formatRupees(duePaise)} label="Their dues" />
          </Columns>
        </Header>
      }
      footer={<Footer error={props.error}>{renderFooterContent(preview)}</Footer>}
    >
      <TabStrip<PreviewTab>
        tabs={[
          { value: 'summary', label: 'Summary' },
          { value: 'problem', label: 'To fix', count: problemCount },
          { value: 'ready', label: 'Ready', count: rowsByTab.ready.length },
          { value: 'excluded', label: 'Others', count: rowsByTab.excluded.length },
        ]}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'summary' ? (
        <ScrollView contentContainerStyle={bodyContentStyle}>
          <ImportProgress />
          {dateOrderConflict && (
            <Banner tone="error" message={`${dateOrderConflict.reason} Choose it under Dates.`} />
          )}
          {!dateOrderConflict && dateOrder === 'monthFirst' && (
            <Banner
              tone="warning"
              message="Dates are read with the month first: 02/01 is 1 February."
            />
          )}
          {problemCount > 0 && (
            <Banner
              tone="warning"
              message={`${formatCount(problemCount, 'row needs', 'rows need')} a fix.${studentCount > 0 ? ' You can import the others first.' : ''}`}
              action={{ label: 'Fix', onPress: () => onTabChange('problem') }}
            />
          )}
          {existingCount > 0 && (
            <Banner
              message={`${formatCount(existingCount, 'row is', 'rows are')} already in your library, and will not be added again.`}
            />
          )}
          {props.children}
        </ScrollView>
      ) : (
        <PreviewRowList
          key={tab}
          tab={tab}
          rows={rowsByTab[tab]}
          dateOrder={dateOrder}
          onRowChange={props.onRowChange}
        />
      )}
    </Screen>
  );
}
