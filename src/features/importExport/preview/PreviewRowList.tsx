import { useState } from 'react';

import { BottomSheet, Divider, EmptyState, ScreenList } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import type { PlannedRow } from '../../../registers/planning/planImport';
import type { ReadingContext } from '../../../registers/reading/CellReader';
import type { RowCells } from '../../../registers/reading/fields';
import { PreviewRow } from './PreviewRow';
import { RowForm } from './RowForm';

const ILLUSTRATIONS = { problem: 'check', ready: 'people', excluded: 'spreadsheet' } as const;

export type RowTab = keyof typeof ILLUSTRATIONS;

interface PreviewRowListProps {
  tab: RowTab;
  rows: readonly PlannedRow[];
  context: ReadingContext;
  /** `null` skips the row. */
  onRowChange: (rowId: string, edits: RowCells | null) => void;
}

export function PreviewRowList({ tab, rows, context, onRowChange }: PreviewRowListProps) {
  const today = useToday();
  const [openRow, setOpenRow] = useState<PlannedRow | null>(null);

  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.entry.rowId}
        getItemType={(row) => row.state}
        renderItem={({ item }) => <PreviewRow row={item} today={today} onPress={setOpenRow} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            illustration={ILLUSTRATIONS[tab]}
            title={t(`importExport:empty.${tab}.title`)}
            message={t(`importExport:empty.${tab}.message`)}
          />
        }
      />
      <BottomSheet isOpen={openRow !== null} onClose={() => setOpenRow(null)}>
        {openRow && (
          <RowForm
            row={openRow}
            context={context}
            onSave={(edits) => {
              setOpenRow(null);
              onRowChange(openRow.entry.rowId, edits);
            }}
          />
        )}
      </BottomSheet>
    </>
  );
}
