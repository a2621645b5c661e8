import { formatInteger, LIMITS, type PlanRejection } from '../../domain';
import { getOtherStudentName, getSeatLabel } from '../names';
import { t } from '../translate';
import { formatAttribution } from './billing';
import type { RejectionDescribers } from './describers';

export const PLAN_DESCRIBERS: RejectionDescribers<PlanRejection> = {
  planArchived: () => t('plans:rejection.planArchived'),
  planInUse: () => t('plans:rejection.planInUse'),
  planPriceMissing: () => t('plans:rejection.planPriceMissing'),
  planRepriced: ({ repriced }, context) =>
    repriced
      ? t('plans:rejection.planRepricedBy', formatAttribution(repriced, context))
      : t('plans:rejection.planRepriced'),
  shiftArchived: () => t('plans:rejection.shiftArchived'),
  shiftInUse: () => t('plans:rejection.shiftInUse'),
  equalShiftTimes: () => t('plans:rejection.equalShiftTimes'),
  invalidDuration: () =>
    t('plans:rejection.invalidDuration', {
      dayCount: formatInteger(LIMITS.durationDays),
      monthCount: LIMITS.durationMonths,
    }),
  shiftHoursConflict: ({ seatId, studentIds }, { view }) =>
    t('plans:rejection.shiftHoursConflict', {
      seat: getSeatLabel(view, seatId),
      firstName: getOtherStudentName(view, studentIds[0]),
      secondName: getOtherStudentName(view, studentIds[1]),
    }),
};
