import { OptionSheet, type Option } from '../../components';
import { t } from '../../i18n';
import { getFieldLabel } from '../../registers/problemText';
import { getColumnName } from '../../registers/questionText';
import type { RegisterColumn } from '../../registers/reading/columns';
import { REGISTER_FIELDS, type RegisterField } from '../../registers/reading/fields';
import { parseMonthHeading } from '../../registers/reading/headings';

interface FieldSheetProps {
  /** `null` closes the sheet. */
  column: RegisterColumn | null;
  onClose: () => void;
  /** A `null` field leaves the column out. */
  onChoose: (columnKey: string, field: RegisterField | null) => void;
}

/** Asks what one column holds. */
export function FieldSheet({ column, onClose, onChoose }: FieldSheetProps) {
  const isMonth = parseMonthHeading(column?.heading ?? '') !== null;
  const fields = REGISTER_FIELDS.filter((field) => field !== 'month' || isMonth);
  const options: Option<RegisterField | 'ignored'>[] = [
    { value: 'ignored', label: t('importExport:columns.ignored') },
    ...fields.map((field) => ({ value: field, label: getFieldLabel(field) })),
  ];
  return (
    <OptionSheet
      isOpen={column !== null}
      onClose={onClose}
      title={column ? getColumnName(column) : ''}
      subtitle={t('importExport:columns.question')}
      options={options}
      value={column?.field ?? 'ignored'}
      onChange={(value) => column && onChoose(column.key, value === 'ignored' ? null : value)}
    />
  );
}
