import { isNameTaken, nameSchema, type NamedRecord } from '../../domain';
import { t } from '../../i18n';

export function createUniqueNameSchema(
  kind: 'plan' | 'shift',
  otherRecords: readonly NamedRecord[],
) {
  return nameSchema.refine((name) => !isNameTaken(name, otherRecords), {
    error: () => t(`plans:${kind}.nameTaken`),
  });
}
