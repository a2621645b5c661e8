import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod';

import {
  Banner,
  Button,
  Columns,
  DateField,
  FormField,
  FormTextField,
  SheetContent,
} from '../../../components';
import { t } from '../../../i18n';
import type { PlannedRow } from '../../../registers/planning/planImport';
import {
  describeProblem,
  describeProblems,
  formatRowReference,
  getFieldLabel,
} from '../../../registers/problemText';
import type { ReadingContext } from '../../../registers/reading/CellReader';
import { parseDateCell } from '../../../registers/reading/dateCells';
import {
  getFieldKind,
  REGISTER_FIELDS,
  type RegisterField,
  type RowCells,
} from '../../../registers/reading/fields';
import { readRow } from '../../../registers/reading/readRow';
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

const INPUT_PROPS = {
  text: {},
  paragraph: { multiline: true },
  mobile: { inputMode: 'tel' },
  amount: { inputMode: 'decimal', prefix: '₹' },
} as const;

/** A field without a column stays absent until it is filled, because a blank amount has a meaning. */
function pickEdits(original: RowCells, values: RowCells): RowCells {
  const edits: RowCells = {};
  for (const field of REGISTER_FIELDS) {
    const text = cleanCell(values[field] ?? '', field);
    if (text !== (original[field] ?? '')) edits[field] = text;
  }
  return edits;
}

function createRowSchema(original: RowCells, readingContext: ReadingContext) {
  return z
    .partialRecord(z.enum(REGISTER_FIELDS), z.string().optional())
    .superRefine((values, context) => {
      const { problems } = readRow({ ...original, ...pickEdits(original, values) }, readingContext);
      for (const problem of problems) {
        const { field } = problem;
        // A balance can be wrong without a column of its own, when it comes from a word such as Paid.
        const shownField = field && field in values ? field : 'paid';
        context.addIssue({ code: 'custom', path: [shownField], message: describeProblem(problem) });
      }
    });
}

interface RowFieldProps {
  control: Control<RowCells>;
  field: RegisterField;
  context: ReadingContext;
}

function RowField({ control, field, context }: RowFieldProps) {
  const label = getFieldLabel(field);
  const kind = getFieldKind(field);
  if (kind !== 'date')
    return <FormTextField control={control} name={field} label={label} {...INPUT_PROPS[kind]} />;
  return (
    <FormField
      control={control}
      name={field}
      render={({ value = '', onChange, error }) => (
        <DateField
          label={label}
          value={parseDateCell(value, context.dateOrder, context.today)}
          error={error}
          onChange={onChange}
        />
      )}
    />
  );
}

interface RowFormProps {
  row: PlannedRow;
  context: ReadingContext;
  /** `null` skips the row. */
  onSave: (edits: RowCells | null) => void;
}

export function RowForm({ row, context, onSave }: RowFormProps) {
  const { cells } = row.entry;
  const fields = REGISTER_FIELDS.filter((field) => field in cells || USUAL_FIELDS.includes(field));
  const { control, handleSubmit, trigger } = useForm<RowCells>({
    mode: 'onChange',
    resolver: zodResolver(createRowSchema(cells, context)),
    defaultValues: Object.fromEntries(fields.map((field) => [field, cells[field] ?? ''])),
  });
  const { isDirty } = useFormState({ control });
  // The row's own cells show their problems beside them; a conflict with another row cannot.
  const hasInvalidCells = readRow(cells, context).problems.length > 0;
  const conflictText =
    row.state === 'problem' && !hasInvalidCells && describeProblems(row.problems);

  useEffect(() => {
    void trigger();
  }, [trigger]);

  const handleSave = handleSubmit((values) => onSave(pickEdits(cells, values)));

  return (
    <SheetContent
      title={formatRowReference(row.entry)}
      subtitle={t('importExport:row.subtitle')}
      isDirty={isDirty}
      footer={
        <Columns>
          <Button
            variant="outline"
            label={t('importExport:row.skip')}
            onPress={() => onSave(null)}
          />
          <Button
            variant="accent"
            label={
              row.state === 'skipped' ? t('importExport:row.include') : t('importExport:row.save')
            }
            onPress={handleSave}
          />
        </Columns>
      }
    >
      {conflictText && <Banner tone="error" message={conflictText} />}
      {fields.map((field) => (
        <RowField key={field} control={control} field={field} context={context} />
      ))}
    </SheetContent>
  );
}
