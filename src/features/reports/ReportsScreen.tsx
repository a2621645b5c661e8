import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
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
import { hasAttendance } from '../../domain/attendance';
import { useAccess, useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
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

const EMPTY_ILLUSTRATIONS = {
  students: 'people',
  fees: 'receipt',
  expenses: 'wallet',
  attendance: 'seats',
} as const;

export function ReportsScreen({ link }: { link: ReportLink }) {
  const { library, today } = useLibrary();
  const member = useMember();
  const [selection, setSelection] = useState(() => parseReportLink(link, today));
  const isAttendanceUsed = useLibraryQuery(hasAttendance);
  const kinds = REPORT_KINDS.filter(
    (kind) =>
      canReadCollection(member, REPORT_COLLECTIONS[kind]) &&
      (kind !== 'attendance' || isAttendanceUsed),
  );
  const kind = kinds.includes(selection.kind) ? selection.kind : 'students';
  const { period } = selection;
  const canReadDues = useAccess('fees');
  const report = useLibraryQuery(buildReport, { kind, period, canReadDues });
  const notice = useUnsyncedNotice(kind);
  const { shareReport, progress, error } = useShareReport();
  const rowCount = report.rowFormatters.length;
  const isOverLimit = rowCount > MAX_PDF_ROW_COUNT;

  return (
    <Screen
      scrollable={false}
      header={<Header title={t('reports:title')} subtitle={library.name} hasBackButton />}
      footer={
        <Footer
          error={
            isOverLimit ? t('reports:rowLimit', { limit: formatInteger(MAX_PDF_ROW_COUNT) }) : error
          }
        >
          <View style={styles.footer}>
            {progress && <ProgressBar {...progress} />}
            <Button
              variant="accent"
              icon={Share2}
              label={t('reports:share')}
              disabled={rowCount === 0 || isOverLimit}
              onPress={() => shareReport(report, { library, period, today, notice })}
            />
          </View>
        </Footer>
      }
    >
      {kinds.length > 1 && (
        <TabStrip
          tabs={kinds.map((value) => ({ value, label: t(`reports:tab.${value}`) }))}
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
            illustration={EMPTY_ILLUSTRATIONS[kind]}
            title={t(`reports:empty.${kind}`)}
            message={
              period
                ? t('reports:empty.period', { period: formatPeriodLabel(period, today) })
                : t('reports:empty.allDates')
            }
            secondaryAction={
              period
                ? {
                    label: t('reports:showAllDates'),
                    onPress: () => setSelection({ kind, period: null }),
                  }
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
