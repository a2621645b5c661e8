import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  ChipRow,
  EmptyState,
  Footer,
  Header,
  ProgressBar,
  Screen,
  SyncBanner,
  TabStrip,
} from '../../components';
import { canReadCollection, formatInteger } from '../../domain';
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { PeriodFilterChip } from '../../shared/periods/PeriodFilterChip';
import { formatPeriodLabel } from '../../shared/periods/periodLabel';
import { spacing } from '../../theme';
import { buildReport } from './buildReport';
import { LibraryChip } from './LibraryChip';
import { REPORT_COLLECTIONS, REPORT_KINDS } from './report';
import { buildReportHref, parseReportLink, type ReportLink } from './reportLink';
import { MAX_PDF_ROW_COUNT } from './reportPdf';
import { ReportPreview } from './ReportPreview';
import { useShareReport } from './useShareReport';
import { useUnsyncedNotice } from './useUnsyncedNotice';

const TAB_LABELS = { students: 'Students', fees: 'Fee collection', expenses: 'Expenses' };

const EMPTY_STATES = {
  students: { illustration: 'people', title: 'No students' },
  fees: { illustration: 'receipt', title: 'No fees collected' },
  expenses: { illustration: 'wallet', title: 'No expenses' },
} as const;

const ROW_LIMIT_MESSAGE = `A PDF holds up to ${formatInteger(MAX_PDF_ROW_COUNT)} rows. Choose a shorter period.`;

export function ReportsScreen({ link }: { link: ReportLink }) {
  const { library, today } = useLibrary();
  const member = useMember();
  const [selection, setSelection] = useState(() => parseReportLink(link, today));
  const kinds = REPORT_KINDS.filter((kind) => canReadCollection(member, REPORT_COLLECTIONS[kind]));
  const kind = kinds.includes(selection.kind) ? selection.kind : 'students';
  const { period } = selection;
  const canReadDues = canReadCollection(member, 'invoices');
  const request = useMemo(() => ({ kind, period, canReadDues }), [kind, period, canReadDues]);
  const report = useLibraryQuery(buildReport, request);
  const notice = useUnsyncedNotice(kind);
  const { shareReport, progress, error } = useShareReport();
  const rowCount = report.rowFormatters.length;
  const isOverLimit = rowCount > MAX_PDF_ROW_COUNT;

  return (
    <Screen
      scrollable={false}
      header={<Header title="Reports" subtitle={library.name} hasBackButton />}
      footer={
        <Footer error={isOverLimit ? ROW_LIMIT_MESSAGE : error}>
          <View style={styles.footer}>
            {progress && <ProgressBar {...progress} />}
            <Button
              variant="accent"
              icon={Share2}
              label="Share as PDF"
              disabled={rowCount === 0 || isOverLimit}
              onPress={() => shareReport(report, { library, period, today, notice })}
            />
          </View>
        </Footer>
      }
    >
      {kinds.length > 1 && (
        <TabStrip
          tabs={kinds.map((value) => ({ value, label: TAB_LABELS[value] }))}
          value={kind}
          onChange={(selectedKind) => setSelection({ kind: selectedKind, period })}
        />
      )}
      <ScrollView key={kind} contentContainerStyle={styles.content}>
        <ChipRow>
          <PeriodFilterChip
            period={period}
            onChange={(selectedPeriod) => setSelection({ kind, period: selectedPeriod })}
          />
          <LibraryChip href={buildReportHref({ kind, period })} />
        </ChipRow>
        <SyncBanner />
        {notice && <Banner tone="warning" message={notice} />}
        {rowCount > 0 ? (
          <ReportPreview report={report} />
        ) : (
          <EmptyState
            {...EMPTY_STATES[kind]}
            message={
              period
                ? `There is nothing to report for ${formatPeriodLabel(period, today)}.`
                : 'This report fills in as you use the library.'
            }
            secondaryAction={
              period
                ? { label: 'Show all dates', onPress: () => setSelection({ kind, period: null }) }
                : undefined
            }
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.md },
  footer: { gap: spacing.md },
});
