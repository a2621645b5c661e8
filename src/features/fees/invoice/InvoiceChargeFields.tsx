import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, FormAmountField, FormTextField, IconButton } from '../../../components';
import { MAX_CHARGE_COUNT } from '../../../domain';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import type { InvoiceFormOutput, InvoiceFormValues } from '../feeFormSchemas';

interface InvoiceChargeFieldsProps {
  control: Control<InvoiceFormValues, unknown, InvoiceFormOutput>;
}

/** An invoice's locker and named charges. */
export function InvoiceChargeFields({ control }: InvoiceChargeFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'charges' });
  return (
    <>
      {fields.map(({ id, kind }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.name}>
            <FormTextField
              control={control}
              name={`charges.${index}.name`}
              label={t(`fees:charge.name.${kind}`)}
              placeholder={kind === 'other' ? t('fees:charge.example') : undefined}
            />
          </View>
          <View style={styles.amount}>
            <FormAmountField
              control={control}
              name={`charges.${index}.amountPaise`}
              label={t('fees:amount')}
            />
          </View>
          <View style={styles.remove}>
            <IconButton
              icon={X}
              label={t('fees:charge.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length < MAX_CHARGE_COUNT && (
        <Button
          compact
          variant="text"
          icon={Plus}
          label={t('fees:charge.add')}
          onPress={() => append({ kind: 'other', name: '', amountPaise: '' })}
          style={styles.add}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  name: { flex: 3, marginRight: spacing.sm },
  amount: { flex: 2 },
  remove: { marginTop: spacing.xs, marginRight: -spacing.md },
  add: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
