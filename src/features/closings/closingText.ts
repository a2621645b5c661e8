import type { StatusTone } from '../../components';
import { formatRupees, type Library } from '../../domain';
import {
  calculateCashDifference,
  calculateExpectedCash,
  calculateKeptCash,
  CASH_KINDS,
  type Closing,
  type DrawerContents,
} from '../../domain/closings';
import { formatFullDate, getPaymentModeLabel, getStaffName, t } from '../../i18n';

export interface AmountLine {
  label: string;
  value: string;
}

function createLine(label: string, amountPaise: number): AmountLine {
  return { label, value: formatRupees(amountPaise) };
}

export function describeDifference(differencePaise: number): { label: string; tone: StatusTone } {
  if (differencePaise === 0) return { label: t('closings:exact'), tone: 'success' };
  const amount = formatRupees(Math.abs(differencePaise));
  return differencePaise < 0
    ? { label: t('closings:short', { amount }), tone: 'error' }
    : { label: t('closings:over', { amount }), tone: 'warning' };
}

/** An owner hands their cash to nobody. */
export function getHandoverLabel(library: Library, userId: string): string {
  return t(userId === library.ownerId ? 'closings:takenOut' : 'closings:handedOver');
}

export type CashFigures = DrawerContents & Pick<Closing, 'openingPaise' | 'previousClosingId'>;

/** The lines whose sum is the expected cash. */
export function listCashLines(figures: CashFigures): AmountLine[] {
  const { openingPaise, previousClosingId, cashByKind } = figures;
  const openingLabel = t(previousClosingId ? 'closings:opening' : 'closings:firstOpening');
  const kinds = CASH_KINDS.filter((kind) => cashByKind[kind] !== 0);
  return [
    createLine(openingLabel, openingPaise),
    ...kinds.map((kind) => createLine(t(`closings:kind.${kind}`), cashByKind[kind])),
  ];
}

export function listCashlessLines({ cashlessTotals }: DrawerContents): AmountLine[] {
  return cashlessTotals.map(({ mode, entryCount, amountPaise }) =>
    createLine(
      t('closings:cashlessLine', { mode: getPaymentModeLabel(mode), count: entryCount }),
      amountPaise,
    ),
  );
}

export function listCountLines(library: Library, closing: ClosingSummary): AmountLine[] {
  return [
    createLine(t('closings:counted'), closing.countedPaise),
    createLine(getHandoverLabel(library, closing.closedBy), closing.handedOverPaise),
    createLine(t('closings:kept'), calculateKeptCash(closing)),
  ];
}

export type ClosingSummary = CashFigures &
  Pick<Closing, 'closedBy' | 'date' | 'countedPaise' | 'handedOverPaise' | 'note'>;

function formatLines(lines: AmountLine[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

/** The WhatsApp message, in which asterisks make text bold. It names no student. */
export function formatClosingSummary(library: Library, closing: ClosingSummary): string {
  const name = getStaffName(library, closing.closedBy);
  const heading = t('closings:summary.heading', { library: library.name, name });
  const expectedLine = createLine(t('closings:expected'), calculateExpectedCash(closing));
  const difference = describeDifference(calculateCashDifference(closing)).label;
  const paragraphs = [
    `*${heading}*\n${formatFullDate(closing.date)}`,
    formatLines([...listCashLines(closing), expectedLine]),
    `${formatLines(listCountLines(library, closing))}\n*${difference}*`,
    formatLines(listCashlessLines(closing)),
    closing.note,
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}
