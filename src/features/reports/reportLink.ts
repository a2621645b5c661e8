import { z } from 'zod';

import { dateSchema, getMonthPeriod, type LocalDate, type Period } from '../../domain';
import { REPORT_KINDS, type ReportKind } from './report';

export interface ReportLink {
  kind?: string;
  /** `all`, or two dates joined by an underscore. */
  period?: string;
}

export interface ReportSelection {
  kind: ReportKind;
  /** `null` is all dates. */
  period: Period | null;
}

const dateRangeSchema = z
  .tuple([dateSchema, dateSchema])
  .transform(([startDate, endDate]): Period => ({ startDate, endDate }))
  .refine(({ startDate, endDate }) => startDate <= endDate);

/** A missing or invalid parameter gives the student list or the current month. */
export function parseReportLink(link: ReportLink, today: LocalDate): ReportSelection {
  const kind = REPORT_KINDS.find((candidate) => candidate === link.kind) ?? 'students';
  if (link.period === 'all') return { kind, period: null };
  const range = dateRangeSchema.safeParse(String(link.period).split('_'));
  return { kind, period: range.data ?? getMonthPeriod(today) };
}

export function buildReportHref({ kind, period }: ReportSelection): string {
  return `/reports?kind=${kind}&period=${period ? `${period.startDate}_${period.endDate}` : 'all'}`;
}
