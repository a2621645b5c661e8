import { BarRow } from '../../components';
import { formatRupees } from '../../domain';
import { type LabelledAmount } from '../../i18n';

const VALUE_CHARACTER_WIDTH = 8.5;

interface BreakdownBarsProps {
  items: readonly LabelledAmount[];
  color: 'primary' | 'accent';
  /** The items that set the scale, for bars that are compared across panels. */
  scaleItems?: readonly LabelledAmount[];
}

export function BreakdownBars({ items, color, scaleItems = items }: BreakdownBarsProps) {
  const maximumPaise = Math.max(1, ...scaleItems.map(({ amountPaise }) => amountPaise));
  const valueLengths = scaleItems.map(({ amountPaise }) => formatRupees(amountPaise).length);
  const valueWidth = Math.max(...valueLengths) * VALUE_CHARACTER_WIDTH;
  return items.map(({ label, amountPaise }) => (
    <BarRow
      key={label}
      label={label}
      value={formatRupees(amountPaise)}
      valueWidth={valueWidth}
      fraction={amountPaise / maximumPaise}
      color={color}
    />
  ));
}
