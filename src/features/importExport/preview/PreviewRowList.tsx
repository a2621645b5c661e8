import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { BottomSheet, Divider, EmptyState, screenListProps } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import type { PlannedRow } from '../../../registers/planning/planImport';
import type { DateOrder } from '../../../registers/reading/dateCells';
import type { RowCells } from '../../../registers/reading/readRow';
import { PreviewRow } from './PreviewRow';
import { RowForm } from './RowForm';

const EMPTY_STATES = {
  problem: { illustration: 'check', title: 'Nothing to fix', message: 'No row has a problem.' },
  ready: {
    illustration: 'people',
    title: 'No row is ready',
    message: 'Rows appear here once they are fixed, unless they are already in your library.',
  },
  excluded: {
    illustration: 'spreadsheet',
    title: 'No other rows',
    message: 'Rows that you skip, and students who are already in your library, appear here.',
  },
} as const;

export type RowTab = keyof typeof EMPTY_STATES;

interface PreviewRowListProps {
  tab: RowTab;
  rows: readonly PlannedRow[];
  dateOrder: DateOrder;
  /** `null` skips the row. */
  onRowChange: (rowNumber: number, edits: RowCells | null) => void;
}

export function PreviewRowList({ tab, rows, dateOrder, onRowChange }: PreviewRowListProps) {
  const today = useToday();
  const [openRow, setOpenRow] = useState<PlannedRow | null>(null);

  return (
    <>
      <FlashList
        {...screenListProps}
        data={rows}
        keyExtractor={(row) => String(row.entry.rowNumber)}
        getItemType={(row) => row.state}
        renderItem={({ item }) => <PreviewRow row={item} today={today} onPress={setOpenRow} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[tab]} />}
      />
      <BottomSheet isOpen={openRow !== null} onClose={() => setOpenRow(null)}>
        {openRow && (
          <RowForm
            row={openRow}
            dateOrder={dateOrder}
            onSave={(edits) => {
              setOpenRow(null);
              onRowChange(openRow.entry.rowNumber, edits);
            }}
          />
        )}
      </BottomSheet>
    </>
  );
}
