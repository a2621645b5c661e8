import { useState } from 'react';

import {
  Button,
  Footer,
  Header,
  Screen,
  SelectField,
  Text,
  useAndroidBack,
} from '../../components';
import { t } from '../../i18n';
import { getFieldLabel, shortenText } from '../../registers/problemText';
import { getColumnName } from '../../registers/questionText';
import {
  applyColumnChoices,
  chooseColumnField,
  findMissingField,
  type ColumnChoices,
  type RegisterColumn,
} from '../../registers/reading/columns';
import type { RegisterField } from '../../registers/reading/fields';
import { FieldSheet } from './FieldSheet';

interface ColumnsStepProps {
  sourceName: string;
  initialColumns: readonly RegisterColumn[];
  onSave: (choices: ColumnChoices) => void;
  onBack: () => void;
}

export function ColumnsStep({ sourceName, initialColumns, onSave, onBack }: ColumnsStepProps) {
  const [choices, setChoices] = useState<ColumnChoices>({});
  const [openColumn, setOpenColumn] = useState<RegisterColumn | null>(null);
  const [error, setError] = useState<string | null>(null);
  const columns = applyColumnChoices(initialColumns, choices);
  useAndroidBack(openColumn === null, onBack);

  function handleChoose(columnKey: string, field: RegisterField | null) {
    setError(null);
    setChoices({ ...choices, ...chooseColumnField(columns, columnKey, field) });
  }

  function handleSave() {
    const missingField = findMissingField(columns);
    if (missingField) setError(t(`importExport:columns.missing.${missingField}`));
    else onSave(choices);
  }

  return (
    <Screen
      header={
        <Header
          title={t('importExport:columns.title')}
          subtitle={sourceName}
          hasBackButton
          onBack={onBack}
        />
      }
      footer={
        <Footer error={error}>
          <Button variant="accent" label={t('importExport:columns.save')} onPress={handleSave} />
        </Footer>
      }
    >
      <Text tone="secondary">{t('importExport:columns.text')}</Text>
      {columns.map((column) => (
        <SelectField
          key={column.key}
          label={getColumnName(column)}
          value={column.field ? getFieldLabel(column.field) : undefined}
          placeholder={t('importExport:columns.ignored')}
          hint={
            column.sampleText && t('registers:sample', { text: shortenText(column.sampleText) })
          }
          onPress={() => setOpenColumn(column)}
        />
      ))}
      <FieldSheet column={openColumn} onClose={() => setOpenColumn(null)} onChoose={handleChoose} />
    </Screen>
  );
}
