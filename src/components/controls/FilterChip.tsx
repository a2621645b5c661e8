import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import type { Option } from './option';

interface FilterChipProps<Value extends string> {
  /** The title of the sheet, such as "Payment mode". */
  label: string;
  /** The first option is the unfiltered one; any other fills the chip. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;
  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        trailingIcon={ChevronDown}
        isSelected={value !== options[0]?.value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
