import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { View } from 'react-native';

import {
  getDiscardConfirmation,
  MenuRow,
  OptionSheet,
  RowGroup,
  SectionLabel,
  useConfirm,
  type Option,
} from '../../../components';
import { t } from '../../../i18n';
import { getColumnName } from '../../../registers/questionText';
import type { RegisterColumn } from '../../../registers/reading/columns';
import type { DateOrder } from '../../../registers/reading/dateCells';
import type { RegisterReading } from '../../../registers/reading/readRegister';

export function listDateOrderOptions(): Option<DateOrder>[] {
  return (['dayFirst', 'monthFirst'] as const).map((value) => ({
    value,
    label: t(`registers:dateOrder.${value}`),
    description: t(`importExport:reading.${value}`),
  }));
}

interface ReadingSectionProps {
  columns: readonly RegisterColumn[];
  reading: RegisterReading;
  hasUnsavedEdits: boolean;
  onOpenColumns: () => void;
  onDateOrderChange: (dateOrder: DateOrder) => void;
  onClose: () => void;
}

export function ReadingSection(props: ReadingSectionProps) {
  const { columns, reading, hasUnsavedEdits, onClose } = props;
  const requestConfirmation = useConfirm();
  const [isDatesOpen, setIsDatesOpen] = useState(false);
  const ignoredNames = columns.filter(({ field }) => field === null).map(getColumnName);
  const { dateOrder } = reading.context;

  async function handleClose() {
    if (!hasUnsavedEdits || (await requestConfirmation(getDiscardConfirmation()))) onClose();
  }

  return (
    <View>
      <SectionLabel>{t('importExport:reading.label')}</SectionLabel>
      <RowGroup>
        <MenuRow
          icon={Columns3}
          label={t('importExport:columns.title')}
          description={
            ignoredNames.length > 0
              ? t('importExport:reading.ignored', { names: ignoredNames.join(', ') })
              : undefined
          }
          value={t('importExport:reading.columnCount', {
            usedCount: columns.length - ignoredNames.length,
            totalCount: columns.length,
          })}
          onPress={props.onOpenColumns}
        />
        {reading.dateEvidence.hasNumericDates && (
          <MenuRow
            icon={CalendarDays}
            label={t('importExport:reading.dates')}
            description={t(`importExport:reading.${dateOrder}`)}
            value={t(`registers:dateOrder.${dateOrder}`)}
            onPress={() => setIsDatesOpen(true)}
          />
        )}
        <MenuRow icon={FileUp} label={t('importExport:reading.otherFile')} onPress={handleClose} />
      </RowGroup>
      <OptionSheet
        isOpen={isDatesOpen}
        onClose={() => setIsDatesOpen(false)}
        title={t('importExport:reading.datesTitle')}
        options={listDateOrderOptions()}
        value={dateOrder}
        onChange={props.onDateOrderChange}
      />
    </View>
  );
}
