import { useMemo, useState } from 'react';

import {
  Button,
  Footer,
  Header,
  OptionSheet,
  Screen,
  SelectField,
  Text,
  useAndroidBack,
  type Option,
} from '../../components';
import {
  FIELD_LABELS,
  findMappedField,
  hasRequiredColumns,
  mapColumn,
  REGISTER_FIELDS,
  type ColumnMapping,
  type RegisterField,
} from '../../registers/reading/columns';
import { listFilledColumns, type TableColumn } from '../../registers/reading/registerTable';
import { getSourceName, type RegisterSource } from './registerSource';

const IGNORED_LABEL = 'Do not import';
const SAMPLE_LENGTH = 60;

const FIELD_OPTIONS: Option<RegisterField | 'ignored'>[] = [
  { value: 'ignored', label: IGNORED_LABEL },
  ...REGISTER_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] })),
];

interface ColumnsStepProps {
  source: RegisterSource;
  initialMapping: ColumnMapping;
  onSave: (mapping: ColumnMapping) => void;
  onBack: () => void;
}

export function ColumnsStep({ source, initialMapping, onSave, onBack }: ColumnsStepProps) {
  const columns = useMemo(() => listFilledColumns(source.table), [source]);
  const [mapping, setMapping] = useState(initialMapping);
  const [openColumn, setOpenColumn] = useState<TableColumn | null>(null);
  const [error, setError] = useState<string | null>(null);
  useAndroidBack(openColumn === null, onBack);

  function handleFieldChange(field: RegisterField | 'ignored') {
    if (!openColumn) return;
    setError(null);
    setMapping(mapColumn(mapping, openColumn.columnIndex, field === 'ignored' ? null : field));
  }

  function handleSave() {
    if (hasRequiredColumns(mapping)) return onSave(mapping);
    setError(`Choose the column that holds the ${mapping.name === undefined ? 'name' : 'mobile'}.`);
  }

  return (
    <Screen
      header={
        <Header title="Columns" subtitle={getSourceName(source)} hasBackButton onBack={onBack} />
      }
      footer={
        <Footer error={error}>
          <Button variant="accent" label="Use these columns" onPress={handleSave} />
        </Footer>
      }
    >
      <Text tone="secondary">Say what each column holds. Only name and mobile are needed.</Text>
      {columns.map((column) => {
        const field = findMappedField(mapping, column.columnIndex);
        return (
          <SelectField
            key={column.columnIndex}
            label={column.name}
            value={field && FIELD_LABELS[field]}
            placeholder={IGNORED_LABEL}
            hint={`Such as ${column.sampleText.slice(0, SAMPLE_LENGTH)}`}
            onPress={() => setOpenColumn(column)}
          />
        );
      })}
      <OptionSheet
        isOpen={openColumn !== null}
        onClose={() => setOpenColumn(null)}
        title={openColumn?.name ?? ''}
        subtitle="What does this column hold?"
        options={FIELD_OPTIONS}
        value={(openColumn && findMappedField(mapping, openColumn.columnIndex)) ?? 'ignored'}
        onChange={handleFieldChange}
      />
    </Screen>
  );
}
