import type { PLAN_MUTATIONS } from '../../domain';
import { formatShiftHours, formatTime, t } from '../../i18n';
import { createSheetCorrection, describeRenaming } from '../syncStatus/presenterParts';
import type { ActivityContext, Correction, Detail, Presenters } from '../syncStatus/presenterTypes';
import { describePlanFields } from './describePlanFields';

function describeArchiving(isArchived: boolean | undefined): Detail {
  return (
    isArchived !== undefined && t(isArchived ? 'planMutations:archive' : 'planMutations:restore')
  );
}

function getRecordName(
  collectionName: 'plans' | 'shifts',
  { view, details }: ActivityContext,
): string {
  return view.getRecord(collectionName, details.recordId)?.name ?? '';
}

function createPlansLink(): Correction {
  return { label: t('planMutations:openPlans'), href: '/plans' };
}

const PLAN_PRESENTERS: Presenters<typeof PLAN_MUTATIONS> = {
  addShift: {
    icon: 'setup',
    describeEntry: (input) => ({
      title: t('planMutations:addShift.entry', { name: input.name }),
      details: [formatShiftHours(input)],
    }),
    getActivityTitle: (context) =>
      t('planMutations:addShift.activity', { name: getRecordName('shifts', context) }),
    findCorrection: createPlansLink,
  },
  editShift: {
    icon: 'setup',
    describeEntry: ({ shiftId, changes }, { view }) => ({
      title: t('planMutations:editShift.entry'),
      details: [
        ...describeRenaming(view?.getRecord('shifts', shiftId)?.name, changes.name),
        changes.startTime && t('planMutations:starts', { time: formatTime(changes.startTime) }),
        changes.endTime && t('planMutations:ends', { time: formatTime(changes.endTime) }),
        describeArchiving(changes.isArchived),
      ],
    }),
    getActivityTitle: (context) =>
      t('planMutations:editShift.activity', { name: getRecordName('shifts', context) }),
    findCorrection: createPlansLink,
  },
  deleteShift: {
    icon: 'setup',
    describeEntry: ({ shiftId }, { view }) => ({
      title: t('planMutations:deleteShift.entry'),
      details: [view?.getRecord('shifts', shiftId)?.name],
    }),
    getActivityTitle: () => t('planMutations:deleteShift.activity'),
    findCorrection: createPlansLink,
  },
  addPlan: {
    icon: 'setup',
    describeEntry(input, { view }) {
      const { registrationFeePaise, ...otherFields } = input;
      return {
        title: t('planMutations:addPlan.entry', { name: input.name }),
        details: describePlanFields(
          registrationFeePaise > 0 ? input : otherFields,
          undefined,
          view,
        ),
      };
    },
    getActivityTitle: (context) =>
      t('planMutations:addPlan.activity', { name: getRecordName('plans', context) }),
    findCorrection: createSheetCorrection,
  },
  editPlan: {
    icon: 'setup',
    describeEntry({ planId, changes }, { view }) {
      const plan = view?.getRecord('plans', planId);
      return {
        title: t('planMutations:editPlan.entry'),
        details: [
          ...describeRenaming(plan?.name, changes.name),
          ...describePlanFields(changes, plan, view),
          describeArchiving(changes.isArchived),
        ],
      };
    },
    getActivityTitle: (context) =>
      t('planMutations:editPlan.activity', { name: getRecordName('plans', context) }),
    findCorrection: ({ planId, changes }, { view }) =>
      changes.isArchived === undefined && view.getRecord('plans', planId)
        ? createSheetCorrection()
        : createPlansLink(),
  },
  deletePlan: {
    icon: 'setup',
    describeEntry: ({ planId }, { view }) => ({
      title: t('planMutations:deletePlan.entry'),
      details: [view?.getRecord('plans', planId)?.name],
    }),
    getActivityTitle: () => t('planMutations:deletePlan.activity'),
    findCorrection: createPlansLink,
  },
};

export const PLAN_PRESENTATION = { presenters: PLAN_PRESENTERS, exportSheets: [] };
