import type { RegisterColumn } from './columns';
import type { RegisterField, RowCells } from './fields';
import { listConcepts } from './headingConcepts';
import { parseAmountCell } from './valueCells';
import { findShiftLabel, parseMark, parseModeCell } from './wordCells';
import { splitWords } from './words';

type UsedColumn = RegisterColumn & { field: RegisterField };

/** Returns the cells that one text gives. */
type ColumnReader = (text: string) => RowCells;

/**
 * Some headings hold part of their column's meaning: a tick under "Morning" is that shift, and an
 * amount under "Cash" is a mode too. Returns `null` for a column whose cells say it all.
 */
export function createColumnReader(
  { field, heading }: UsedColumn,
  fields: readonly RegisterField[],
): ColumnReader | null {
  const concepts = listConcepts(heading);
  const shift = field === 'shift' && findShiftLabel(heading);
  if (shift) return (text) => ({ shift: { yes: shift, no: '', none: text }[parseMark(text)] });
  if (field === 'status' && concepts.includes('active'))
    return (text) => ({ status: { yes: 'Active', no: 'Left', none: text }[parseMark(text)] });

  const mode =
    field === 'paid' && !fields.includes('mode') && splitWords(heading).find(parseModeCell);
  if (mode) return (paid) => (parseAmountCell(paid) ? { paid, mode } : { paid });
  const isPaidThrough =
    (field === 'endDate' || field === 'month') &&
    concepts.includes('paid') &&
    !fields.includes('paid') &&
    !fields.includes('balance');
  if (isPaidThrough) return (text) => ({ [field]: text, paid: text && 'Paid' });
  if (field === 'idNumber' && concepts.includes('aadhaar') && !fields.includes('idType'))
    return (idNumber) => (idNumber ? { idNumber, idType: 'Aadhaar' } : { idNumber });
  return null;
}
