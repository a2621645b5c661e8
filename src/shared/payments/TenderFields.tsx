import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, TextField } from '../../components';
import { formatRupees, listTenders, resolveTender, type TenderChoice } from '../../domain';
import { getPaymentModeLabel, t } from '../../i18n';
import { spacing } from '../../theme';
import { UpiQrPanel } from './UpiQrPanel';

const COMMON_MODES = ['cash', 'upi', 'split'] as const;
const RARE_MODES = ['card', 'bank', 'other'] as const;

interface TenderFieldsProps {
  /** The whole amount that is handed over. */
  amountPaise: number;
  value: TenderChoice;
  onChange: (value: TenderChoice) => void;
  /** Goes into the QR code's note. Omit it for money that was already received. */
  studentName?: string;
  /** Set once the user has tried to save, to flag a cash part that is still empty. */
  isSubmitted?: boolean;
}

function ModeChips({ value, onChange }: Pick<TenderFieldsProps, 'value' | 'onChange'>) {
  const [isExpanded, setIsExpanded] = useState(() =>
    RARE_MODES.some((mode) => mode === value.mode),
  );
  const modes = isExpanded ? [...COMMON_MODES, ...RARE_MODES] : COMMON_MODES;
  return (
    <View role="radiogroup" aria-label={t('fees:paymentMode')} style={styles.modes}>
      <ChipRow>
        {modes.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={mode === 'split' ? t('fees:tender.split') : getPaymentModeLabel(mode)}
            isSelected={mode === value.mode}
            onPress={() => onChange({ ...value, mode })}
          />
        ))}
        {!isExpanded && (
          <Chip
            label={t('fees:tender.more')}
            aria-label={t('fees:tender.moreLabel')}
            trailingIcon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}

/** The payment mode, the cash part of Cash + UPI, and the QR code for what is paid by UPI. */
export function TenderFields(props: TenderFieldsProps) {
  const { amountPaise, value, onChange, studentName, isSubmitted = false } = props;
  const tender = resolveTender(value, amountPaise);
  const tenders = tender ? listTenders({ ...tender, amountPaise }) : [];
  const upiPaise = tenders.find(({ mode }) => mode === 'upi')?.amountPaise;
  const hasError = !tender && (isSubmitted || value.cashText !== '');

  return (
    <>
      <ModeChips value={value} onChange={onChange} />
      {value.mode === 'split' && (
        <TextField
          label={t('fees:tender.cashPart')}
          prefix="₹"
          inputMode="decimal"
          placeholder="0"
          returnKeyType="done"
          selectTextOnFocus
          value={value.cashText}
          onChangeText={(cashText) => onChange({ ...value, cashText })}
          hint={
            upiPaise
              ? t('fees:tender.upiPart', { amount: formatRupees(upiPaise) })
              : t('fees:tender.cashPartHint')
          }
          error={
            hasError
              ? t('fees:tender.cashPartInvalid', { amount: formatRupees(amountPaise) })
              : undefined
          }
        />
      )}
      {upiPaise !== undefined && studentName !== undefined && (
        <UpiQrPanel amountPaise={upiPaise} studentName={studentName} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the part of each chip's touch target that extends past its border.
  modes: { marginVertical: -spacing.xs },
});
