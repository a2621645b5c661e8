import { StyleSheet } from 'react-native';

import { Panel, RowGroup } from '../../components';
import type { LocalDate } from '../../domain';
import { listDayClosings } from '../../domain/closings';
import { useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ClosingRow } from './ClosingRow';

/** Renders nothing when nobody closed on `date`. */
export function DayClosingsPanel({ date }: { date: LocalDate }) {
  const details = useLibraryQuery(listDayClosings, { date, member: useMember() });
  if (details.length === 0) return null;
  return (
    <Panel label={t('closings:list.title')} style={styles.panel}>
      <RowGroup>
        {details.map((detail) => (
          <ClosingRow key={detail.closing.id} detail={detail} />
        ))}
      </RowGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingBottom: spacing.xs } });
