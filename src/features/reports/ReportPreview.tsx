import { StyleSheet, View } from 'react-native';

import {
  Columns,
  DetailRow,
  Divider,
  Figure,
  ListRow,
  Panel,
  RowGroup,
  SectionLabel,
  Text,
} from '../../components';
import { formatInteger } from '../../domain';
import { t } from '../../i18n';
import type { Report, ReportRow } from './report';

/** A third column would truncate an amount. */
const FIGURE_COLUMN_COUNT = 2;
const PREVIEW_ROW_COUNT = 10;

function renderRow({ title, subtitle, amountText, appearance }: ReportRow, index: number) {
  const isVoided = appearance === 'voided';
  return (
    <ListRow
      key={index}
      testID="report-row"
      title={title}
      subtitle={subtitle}
      trailing={
        amountText && (
          <Text
            variant="amount"
            tone={isVoided ? 'secondary' : 'default'}
            style={isVoided && styles.voided}
          >
            {amountText}
          </Text>
        )
      }
    />
  );
}

export function ReportPreview({ report }: { report: Report }) {
  const { title, figures, breakdown, rowFormatters, note } = report;
  const rows = rowFormatters.slice(0, PREVIEW_ROW_COUNT).map((formatRow) => formatRow());
  const hiddenCount = rowFormatters.length - rows.length;
  return (
    <>
      <Panel label={title}>
        <Columns>
          {figures.slice(0, FIGURE_COLUMN_COUNT).map(({ label, value }) => (
            <Figure key={label} label={label} value={value} />
          ))}
        </Columns>
        {figures.slice(FIGURE_COLUMN_COUNT).map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
        <Divider dashed />
        <View>
          {breakdown.map(({ label, value }) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
        </View>
        <Text variant="caption">{note}</Text>
      </Panel>
      <View>
        <SectionLabel
          trailing={t('reports:preview.count', {
            shownCount: rows.length,
            rowCount: formatInteger(rowFormatters.length),
          })}
        >
          {t('reports:preview.title')}
        </SectionLabel>
        <RowGroup>{rows.map(renderRow)}</RowGroup>
      </View>
      {hiddenCount > 0 && (
        <Text variant="secondary" align="center">
          {t('reports:preview.moreRows', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
