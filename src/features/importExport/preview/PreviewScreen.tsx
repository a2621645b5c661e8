import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { formatInteger, formatRupees } from '../../../domain';
import { t } from '../../../i18n';
import type { PlannedRow } from '../../../registers/planning/planImport';
import type { ImportPreview } from '../../../registers/previewImport';
import type { RowCells } from '../../../registers/reading/fields';
import { spacing } from '../../../theme';
import { ImportProgress } from '../ImportProgress';
import { PreviewRowList, type RowTab } from './PreviewRowList';
import { countOpenQuestions } from './QuestionsPanel';
import type { RowProgress } from './useImportPreview';

export type PreviewTab = 'summary' | RowTab;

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
  onRowChange: (rowId: string, edits: RowCells | null) => void;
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
  const rowsByTab = splitRowsByTab(preview?.plan.rows ?? []);

  if (!preview) {
    return (
      <Screen
        header={
          <Header title={t('importExport:preview.title')} subtitle={sourceName} hasBackButton />
        }
      >
        {isChecking ? (
          <>
            <ProgressBar label={t('importExport:preview.checking')} {...checkProgress} />
            <Skeleton shape="list" />
          </>
        ) : (
          <ErrorState
            title={t('importExport:preview.failureTitle')}
            message={t('importExport:preview.failureMessage')}
            onRetry={props.onRetry}
          />
        )}
      </Screen>
    );
  }

  const { studentCount, duePaise } = preview.summary;
  const openCount = countOpenQuestions(preview.questions);
  const problemCount = rowsByTab.problem.length;
  const existingCount = rowsByTab.excluded.filter(({ state }) => state === 'existing').length;
  const progress = saveProgress ?? checkProgress;

  function renderFooterContent(shownPreview: ImportPreview) {
    if (progress)
      return (
        <ProgressBar
          label={
            saveProgress ? t('importExport:preview.saving') : t('importExport:preview.checking')
          }
          {...progress}
        />
      );
    if (studentCount === 0)
      return <Button variant="outline" label={t('common:close')} onPress={navigateBack} />;
    return (
      <View style={styles.footer}>
        {openCount > 0 && tab !== 'summary' && (
          <Banner
            tone="warning"
            message={t('importExport:questions.open', { count: openCount })}
            action={{
              label: t('importExport:questions.check'),
              onPress: () => onTabChange('summary'),
            }}
          />
        )}
        <Button
          variant="accent"
          label={t('importExport:preview.import', { count: studentCount })}
          disabled={isChecking}
          onPress={() => props.onImport(shownPreview)}
        />
      </View>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <Header title={t('importExport:preview.title')} subtitle={sourceName} hasBackButton>
          <Columns>
            <Figure
              tone="onHeader"
              value={formatInteger(studentCount)}
              label={t('importExport:preview.readyCount')}
            />
            <Figure
              tone="onHeaderAccent"
              value={formatRupees(duePaise)}
              label={t('importExport:preview.dues')}
            />
          </Columns>
        </Header>
      }
      footer={<Footer error={props.error}>{renderFooterContent(preview)}</Footer>}
    >
      <TabStrip<PreviewTab>
        tabs={[
          { value: 'summary', label: t('importExport:tab.summary') },
          { value: 'problem', label: t('importExport:tab.problem'), count: problemCount },
          { value: 'ready', label: t('importExport:tab.ready'), count: rowsByTab.ready.length },
          {
            value: 'excluded',
            label: t('importExport:tab.excluded'),
            count: rowsByTab.excluded.length,
          },
        ]}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'summary' ? (
        <ScrollView contentContainerStyle={bodyContentStyle}>
          <ImportProgress />
          {problemCount > 0 && (
            <Banner
              tone="warning"
              message={t(
                studentCount > 0
                  ? 'importExport:preview.someProblems'
                  : 'importExport:preview.problems',
                { count: problemCount },
              )}
              action={{
                label: t('importExport:preview.fix'),
                onPress: () => onTabChange('problem'),
              }}
            />
          )}
          {existingCount > 0 && (
            <Banner message={t('importExport:preview.existing', { count: existingCount })} />
          )}
          {props.children}
        </ScrollView>
      ) : (
        <PreviewRowList
          key={tab}
          tab={tab}
          rows={rowsByTab[tab]}
          context={preview.reading.context}
          onRowChange={props.onRowChange}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
