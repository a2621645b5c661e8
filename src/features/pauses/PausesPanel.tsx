import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, IconButton, ListRow, Panel, RowGroup } from '../../components';
import { isDateInPeriod, joinDetails, type StudentDetail } from '../../domain';
import type { Pause } from '../../domain/pauses';
import { useAccess } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, t } from '../../i18n';
import { EndPauseForm } from './EndPauseForm';

function describeKind({ kind, isSeatKept }: Pause, hasSeat: boolean) {
  if (kind === 'closure') return t('pauses:libraryClosed');
  return hasSeat && t(isSeatKept ? 'pauses:seatKept' : 'pauses:seatReleased');
}

function PauseAction({ pause, onPress }: { pause: Pause; onPress: () => void }) {
  const today = useToday();
  if (isDateInPeriod(today, pause)) {
    return <Button variant="outline" compact label={t('pauses:end.title')} onPress={onPress} />;
  }
  const label = t('pauses:end.change', { period: formatPeriod(pause, today) });
  return <IconButton variant="tinted" icon={CalendarCog} label={label} onPress={onPress} />;
}

/** The pauses and closures of the current and future periods. Renders nothing without any. */
export function PausesPanel({ detail: { summary, pauses } }: { detail: StudentDetail }) {
  const today = useToday();
  const canEdit = useAccess('students');
  const [sheet, setSheet] = useState<{ pause: Pause; isOpen: boolean } | null>(null);
  const closeSheet = () => setSheet(sheet && { ...sheet, isOpen: false });
  return (
    <>
      {pauses.length > 0 && (
        <Panel label={t('pauses:panel.title')} style={styles.panel}>
          <RowGroup>
            {pauses.map((pause) => (
              <ListRow
                key={pause.id}
                title={formatPeriod(pause, today)}
                subtitle={joinDetails([
                  pause.reason,
                  describeKind(pause, summary.seatLabel !== ''),
                ])}
                actions={
                  canEdit &&
                  pause.kind === 'pause' && (
                    <PauseAction pause={pause} onPress={() => setSheet({ pause, isOpen: true })} />
                  )
                }
              />
            ))}
          </RowGroup>
        </Panel>
      )}
      <BottomSheet isOpen={sheet?.isOpen ?? false} onClose={closeSheet}>
        {sheet && (
          <EndPauseForm student={summary.student} pause={sheet.pause} onSaved={closeSheet} />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingBottom: 0 } });
