import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import {
  Banner,
  Button,
  Columns,
  DateField,
  FormField,
  FormTextField,
  SheetContent,
  type TextFieldProps,
} from '../../../components';
import type { PlannedRow } from '../../../registers/planning/planImport';
import {
  FIELD_LABELS,
  REGISTER_FIELDS,
  type RegisterField,
} from '../../../registers/reading/columns';
import { parseDateCell, type DateOrder } from '../../../registers/reading/dateCells';
import { DATE_FIELDS, describeProblems } from '../../../registers/reading/readRegister';
import { readRow, type RowCells } from '../../../registers/reading/readRow';
import { cleanCell } from '../../../registers/reading/valueCells';

/** Shown even when the register has no column for them. */
const USUAL_FIELDS: readonly RegisterField[] = [
  'name',
  'mobile',
  'seat',
  'shift',
  'startDate',
  'endDate',
  'fee',
  'paid',
];

const AMOUNT_PROPS = { inputMode: 'decimal', prefix: '₹' } as const;

const INPUT_PROPS: Partial<Record<RegisterField, Partial<TextFieldProps>>> = {
  name: { autoCapitalize: 'words' },
  mobile: { inputMode: 'tel' },
  altMobile: { inputMode: 'tel' },
  seat: { autoCapitalize: 'characters', placeholder: 'First free seat' },
  address: { multiline: true },
  fee: { ...AMOUNT_PROPS, placeholder: 'The plan’s price' },
  discount: AMOUNT_PROPS,
  paid: AMOUNT_PROPS,
  earlierDue: AMOUNT_PROPS,
  balance: AMOUNT_PROPS,
};

/** A field without a column stays absent until it is filled, because a blank amount has a meaning. */
function pickEdits(original: RowCells, values: RowCells): RowCells {
  const edits: RowCells = {};
  for (const field of REGISTER_FIELDS) {
    const text = cleanCell(values[field] ?? '', field);
    if (text !== (original[field] ?? '')) edits[field] = text;
  }
  return edits;
}

function createRowSchema(original: RowCells, dateOrder: DateOrder) {
  return z
    .partialRecord(z.enum(REGISTER_FIELDS), z.string().optional())
    .superRefine((values, context) => {
      const { problems } = readRow({ ...original, ...pickEdits(original, values) }, dateOrder);
      for (const { field, reason } of problems) {
        // A balance can be wrong without a column of its own, when it comes from a word such as Paid.
        const shownField = field && field in values ? field : 'paid';
        context.addIssue({ code: 'custom', path: [shownField], message: reason });
      }
    });
}

interface RowFieldProps {
  control: Control<RowCells>;
  field: RegisterField;
  dateOrder: DateOrder;
}

function RowField({ control, field, dateOrder }: RowFieldProps) {
  const label = FIELD_LABELS[field];
  if (!DATE_FIELDS.includes(field))
    return <FormTextField control={control} name={field} label={label} {...INPUT_PROPS[field]} />;
  return (
    <FormField
      control={control}
      name={field}
      render={({ value = '', onChange, error }) => (
        <DateField
          label={label}
          value={parseDateCell(value, dateOrder)}
          error={error}
          onChange={onChange}
        />
      )}
    />
  );
}

interface RowFormProps {
  row: PlannedRow;
  dateOrder: DateOrder;
  /** `null` skips the row. */
  onSave: (edits: RowCells | null) => void;
}

export function RowForm({ row, dateOrder, onSave }: RowFormProps) {
  const { rowNumber, cells } = row.entry;
  const fields = REGISTER_FIELDS.filter((field) => field in cells || USUAL_FIELDS.includes(field));
  const { control, handleSubmit, formState, trigger } = useForm<RowCells>({
    mode: 'onChange',
    resolver: zodResolver(createRowSchema(cells, dateOrder)),
    defaultValues: Object.fromEntries(fields.map((field) => [field, cells[field] ?? ''])),
  });
  // The row's own cells show their problems beside them; a conflict with another row cannot.
  const hasInvalidCells = readRow(cells, dateOrder).problems.length > 0;
  const conflictText =
    row.state === 'problem' && !hasInvalidCells && describeProblems(row.problems);

  useEffect(() => {
    void trigger();
  }, [trigger]);

  const handleSave = handleSubmit((values) => onSave(pickEdits(cells, values)));

  return (
    <SheetContent
      title={`Row ${rowNumber}`}
      subtitle="Changes apply to this import, not to your file."
      isDirty={formState.isDirty}
      footer={
        <Columns>
          <Button variant="outline" label="Skip row" onPress={() => onSave(null)} />
          <Button
            variant="accent"
            label={row.state === 'skipped' ? 'Include row' : 'Save row'}
            onPress={handleSave}
          />
        </Columns>
      }
    >
      {conflictText && <Banner tone="error" message={conflictText} />}
      {fields.map((field) => (
        <RowField key={field} control={control} field={field} dateOrder={dateOrder} />
      ))}
    </SheetContent>
  );
}
