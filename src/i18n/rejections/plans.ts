import { formatInteger, LIMITS, type PlanRejection, type SetupField } from '../../domain';
import type { PlainKey } from '../catalogueTypes';
import { getOtherStudentName, getSeatLabel } from '../names';
import { t } from '../translate';
import { formatAttribution, type RejectionDescribers } from './describers';

const FIELD_KEYS: Record<SetupField, PlainKey> = {
  name: 'plans:rejection.changed.name',
  label: 'plans:rejection.changed.name',
  startTime: 'plans:rejection.changed.hours',
  endTime: 'plans:rejection.changed.hours',
  type: 'plans:rejection.changed.type',
  unitCount: 'plans:rejection.changed.duration',
  durationUnit: 'plans:rejection.changed.duration',
  pricePaise: 'plans:rejection.changed.price',
  shiftPricesPaise: 'plans:rejection.changed.price',
  isUnreserved: 'plans:rejection.changed.seating',
  depositPaise: 'plans:rejection.changed.deposit',
  registrationFeePaise: 'plans:rejection.changed.registrationFee',
};

export const PLAN_DESCRIBERS: RejectionDescribers<PlanRejection> = {
  setupChanged: ({ field, lastChange }, context) => {
    const message = t(FIELD_KEYS[field]);
    return lastChange
      ? `${t('plans:rejection.lastEdit', formatAttribution(lastChange, context))} ${message}`
      : message;
  },
  duplicatePlanName: ({ name }) => t('plans:rejection.duplicatePlanName', { name }),
  duplicateShiftName: ({ name }) => t('plans:rejection.duplicateShiftName', { name }),
  planArchived: () => t('plans:rejection.planArchived'),
  planInUse: () => t('plans:rejection.planInUse'),
  planPriceMissing: () => t('plans:rejection.planPriceMissing'),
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
