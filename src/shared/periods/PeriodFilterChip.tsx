import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from '../../components';
import type { Period } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatPeriodLabel } from './periodLabel';
import { PeriodSheet } from './PeriodSheet';

interface PeriodFilterChipProps {
  /** `null` is all dates. */
  period: Period | null;
  onChange: (period: Period | null) => void;
}

export function PeriodFilterChip({ period, onChange }: PeriodFilterChipProps) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = period ? formatPeriodLabel(period, today) : t('periods:allDates');
  return (
    <>
      <Chip
        label={label}
        aria-label={t('periods:chipLabel', { period: label })}
        trailingIcon={ChevronDown}
        isSelected={period !== null}
        onPress={() => setIsOpen(true)}
      />
      <PeriodSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        period={period}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    </>
  );
}
