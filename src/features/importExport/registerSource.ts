import type { PickedFile } from '../../services/interfaces';
import type { RegisterTable } from '../../registers/reading/registerTable';

export interface RegisterSource {
  /** `null` for pasted rows. */
  file: PickedFile | null;
  table: RegisterTable;
}

export function getSourceName({ file }: RegisterSource): string {
  return file?.fileName ?? 'Pasted rows';
}
