import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  Banner,
  getDiscardConfirmation,
  MenuRow,
  OptionSheet,
  ProgressBar,
  RowGroup,
  SectionLabel,
  useConfirm,
  type Option,
} from '../../../components';
import { findMappedField, type ColumnMapping } from '../../../registers/reading/columns';
import type { DateOrder } from '../../../registers/reading/dateCells';
import type { RegisterReading } from '../../../registers/reading/readRegister';
import { listFilledColumns } from '../../../registers/reading/registerTable';
import type { RegisterSource } from '../registerSource';
import { useReadRegisterFile } from '../useReadRegisterFile';

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'dayFirst', label: 'Day first', description: '02/01/2027 is 2 January' },
  { value: 'monthFirst', label: 'Month first', description: '02/01/2027 is 1 February' },
];

interface ReadingSectionProps {
  source: RegisterSource;
  mapping: ColumnMapping;
  reading: RegisterReading;
  hasUnsavedEdits: boolean;
  onOpenColumns: () => void;
  onDateOrderChange: (dateOrder: DateOrder) => void;
  onSourceChange: (source: RegisterSource | null) => void;
}

export function ReadingSection(props: ReadingSectionProps) {
  const { source, mapping, reading, onSourceChange } = props;
  const { file, table } = source;
  const requestConfirmation = useConfirm();
  const { readFile, isReading, error } = useReadRegisterFile(onSourceChange);
  const [openSheet, setOpenSheet] = useState<'dateOrder' | 'worksheet' | null>(null);
  const columns = useMemo(() => listFilledColumns(table), [table]);
  const ignoredNames = columns
    .filter((column) => !findMappedField(mapping, column.columnIndex))
    .map((column) => column.name);
  const dateOrder = reading.dateOrderConflict ? null : reading.dateOrder;
  const dateOption = DATE_ORDER_OPTIONS.find((option) => option.value === dateOrder);
  const { sheetNumber = 1, sheetCount = 1 } = table.sheet ?? {};

  async function replaceSource(replace: () => unknown) {
    if (!props.hasUnsavedEdits || (await requestConfirmation(getDiscardConfirmation()))) replace();
  }

  return (
    <View>
      <SectionLabel>How it was read</SectionLabel>
      <RowGroup>
        <MenuRow
          icon={Columns3}
          label="Columns"
          description={
            ignoredNames.length > 0 ? `Not imported: ${ignoredNames.join(', ')}` : undefined
          }
          value={`${columns.length - ignoredNames.length} of ${columns.length}`}
          onPress={props.onOpenColumns}
        />
        {reading.hasNumericDates && (
          <MenuRow
            icon={CalendarDays}
            label="Dates"
            description={dateOption?.description}
            value={dateOption?.label ?? 'Choose'}
            tone={dateOption ? 'default' : 'error'}
            onPress={() => setOpenSheet('dateOrder')}
          />
        )}
        {sheetCount > 1 && (
          <MenuRow
            icon={Layers}
            label="Sheet"
            description="One sheet is imported at a time"
            value={`${sheetNumber} of ${sheetCount}`}
            onPress={() => setOpenSheet('worksheet')}
          />
        )}
        <MenuRow
          icon={FileUp}
          label="Choose another file"
          onPress={() => replaceSource(() => onSourceChange(null))}
        />
      </RowGroup>
      {isReading && <ProgressBar label="Reading the sheet" />}
      {error && <Banner tone="error" message={error} />}
      <OptionSheet
        isOpen={openSheet === 'dateOrder'}
        onClose={() => setOpenSheet(null)}
        title="Dates in this register"
        options={DATE_ORDER_OPTIONS}
        value={dateOrder}
        onChange={props.onDateOrderChange}
      />
      <OptionSheet
        isOpen={openSheet === 'worksheet'}
        onClose={() => setOpenSheet(null)}
        title="Sheet to import"
        subtitle="Counted from the left, as in the workbook’s tabs"
        options={Array.from({ length: sheetCount }, (_item, index) => ({
          value: String(index + 1),
          label: `Sheet ${index + 1}`,
        }))}
        value={String(sheetNumber)}
        onChange={(value) => replaceSource(() => readFile(async () => file, Number(value)))}
      />
    </View>
  );
}
