import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge, Columns, FormAmountField, Text, useIsNarrowWindow } from '../../components';
import { formatAmountText, formatRupees, parseAmountPaise } from '../../domain';
import { proposeHandover, type CashCount } from '../../domain/closings';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import type { ClosingFormValues } from './closingForm';
import { describeDifference } from './closingText';

interface CountFieldsProps {
  form: UseFormReturn<ClosingFormValues, unknown, CashCount>;
  openingPaise: number;
  expectedPaise: number;
  handoverLabel: string;
}

/** The handover follows the count until the user types one. */
export function CountFields({
  form,
  openingPaise,
  expectedPaise,
  handoverLabel,
}: CountFieldsProps) {
  const { control, setValue } = form;
  const isNarrow = useIsNarrowWindow();
  const [isHandoverTyped, setIsHandoverTyped] = useState(false);
  const countedPaise = parseAmountPaise(useWatch({ control, name: 'countedPaise' }));
  const handedOverPaise = parseAmountPaise(useWatch({ control, name: 'handedOverPaise' })) ?? 0;
  const proposedText =
    countedPaise === null ? '' : formatAmountText(proposeHandover({ openingPaise, countedPaise }));

  useEffect(() => {
    if (!isHandoverTyped) setValue('handedOverPaise', proposedText);
  }, [isHandoverTyped, proposedText, setValue]);

  const fields = [
    <FormAmountField
      key="counted"
      control={control}
      name="countedPaise"
      label={t('closings:counted')}
      autoFocus
    />,
    <FormAmountField
      key="handedOver"
      control={control}
      name="handedOverPaise"
      label={handoverLabel}
      onChangeText={() => setIsHandoverTyped(true)}
    />,
  ];
  return (
    <>
      {isNarrow ? fields : <Columns>{fields}</Columns>}
      {countedPaise !== null && (
        <View aria-live="polite" style={styles.result}>
          <Badge {...describeDifference(countedPaise - expectedPaise)} />
          {countedPaise >= handedOverPaise && (
            <Text variant="secondary">
              {t('closings:stays', { amount: formatRupees(countedPaise - handedOverPaise) })}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
