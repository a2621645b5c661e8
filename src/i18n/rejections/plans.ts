import { formatInteger, LIMITS, type PlanRejection, type SetupField } from '../../domain';
import type { PlainKey } from '../catalogueTypes';
import { getOtherStudentName, getSeatLabel } from '../names';
import { t } from '../translate';
import { formatAttribution } from './billing';
import type { RejectionDescribers } from './describers';

const FIELD_KEYS: Record<SetupField, PlainKey> = {
  name: 'plans:field.name',
  label: 'plans:field.name',
  startTime: 'plans:field.hours',
  endTime: 'plans:field.hours',
  type: 'plans:field.type',
  unitCount: 'plans:field.duration',
  durationUnit: 'plans:field.duration',
  pricePaise: 'plans:field.price',
  shiftPricesPaise: 'plans:field.price',
  registrationFeePaise: 'plans:field.registrationFee',
};

export const PLAN_DESCRIBERS: RejectionDescribers<PlanRejection> = {
  setupChanged: ({ field, lastChange }, context) => {
    const message = t('plans:rejection.setupChanged', { field: t(FIELD_KEYS[field]) });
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
