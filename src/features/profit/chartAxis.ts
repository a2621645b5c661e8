import { t } from '../../i18n';

const MAXIMUM_INTERVAL_COUNT = 5;
const MINIMUM_STEP_PAISE = 1_00;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5];

export interface ChartAxis {
  /** At most 0. */
  minimumPaise: number;
  /** Above 0. */
  maximumPaise: number;
  /** Ascending round amounts within the range, 0 included. */
  ticksPaise: number[];
}

function calculateStepPaise(rangePaise: number): number {
  const rawStepPaise = Math.max(MINIMUM_STEP_PAISE, rangePaise / MAXIMUM_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(rawStepPaise));
  const multiplier = STEP_MULTIPLIERS.find((factor) => factor * magnitude >= rawStepPaise) ?? 10;
  return multiplier * magnitude;
}

export function calculateChartAxis(amountsPaise: readonly number[]): ChartAxis {
  const minimumPaise = Math.min(0, ...amountsPaise);
  const maximumPaise = Math.max(MINIMUM_STEP_PAISE, ...amountsPaise);
  const stepPaise = calculateStepPaise(maximumPaise - minimumPaise);
  const lowestIndex = Math.ceil(minimumPaise / stepPaise);
  const highestIndex = Math.floor(maximumPaise / stepPaise);
  return {
    minimumPaise,
    maximumPaise,
    ticksPaise: Array.from(
      { length: highestIndex - lowestIndex + 1 },
      (_, index) => (lowestIndex + index) * stepPaise,
    ),
  };
}

const AXIS_UNITS = [
  { name: 'crore', unitPaise: 1_00_00_000_00 },
  { name: 'lakh', unitPaise: 1_00_000_00 },
  { name: 'thousand', unitPaise: 1_000_00 },
] as const;

/** ₹500, ₹50k, ₹1.5L or −₹2Cr */
export function formatAxisAmount(amountPaise: number): string {
  if (amountPaise === 0) return '0';
  const absolutePaise = Math.abs(amountPaise);
  const unit = AXIS_UNITS.find(({ unitPaise }) => absolutePaise >= unitPaise);
  const amount = `${amountPaise < 0 ? '−' : ''}₹${absolutePaise / (unit?.unitPaise ?? 1_00)}`;
  return unit ? t(`profit:axis.${unit.name}`, { amount }) : amount;
}
