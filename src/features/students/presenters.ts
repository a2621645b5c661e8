import { formatRupees, sumAmounts, type Cancellation, type STUDENT_MUTATIONS } from '../../domain';
import { t } from '../../i18n';
import { describeHeldSettlement, listSettledAmounts } from '../heldMoney/presenters';
import { createFormCorrection } from '../syncStatus/presenterParts';
import type {
  Correction,
  CorrectionContext,
  Detail,
  Presenters,
} from '../syncStatus/presenterTypes';
import { STUDENTS_SHEET } from './exportSheets';

function describeWaiver(waivedPaise: number | undefined): Detail {
  return waivedPaise && t('studentMutations:waived', { amount: formatRupees(waivedPaise) });
}

function describeCancelledCount(count: number | undefined): Detail {
  return count && t('studentMutations:renewalsCancelled', { count });
}

export function describeSettlement({ settlement, expectedInvoice }: Cancellation): Detail {
  if (!settlement) return null;
  const amount = formatRupees(expectedInvoice?.paidPaise ?? 0);
  return settlement.kind === 'refund'
    ? t('students:settlement.refunded', { amount })
    : t('students:settlement.voided', { amount });
}

export function findStudentLink(
  { studentId }: { studentId: string },
  { view }: CorrectionContext,
): Correction | null {
  if (!view.getRecord('students', studentId)) return null;
  return { label: t('studentMutations:openStudent'), href: `/student/${studentId}` };
}

const STUDENT_PRESENTERS: Presenters<typeof STUDENT_MUTATIONS> = {
  editStudent: {
    icon: 'student',
    describeEntry: ({ changes }, { name }) => ({
      title: t('studentMutations:editStudent.entry', { name }),
      details: [
        changes.name,
        changes.mobile,
        changes.altMobile,
        changes.address,
        changes.guardianName,
        changes.guardianMobile,
        changes.exam,
        changes.idLastFour,
        changes.notes,
      ],
    }),
    getActivityTitle: ({ name }) => t('studentMutations:editStudent.activity', { name }),
    findCorrection: ({ studentId }, context) =>
      createFormCorrection(`/student/${studentId}/edit`, context),
  },
  markStudentLeft: {
    icon: 'student',
    describeEntry: ({ waivers, cancellations = [], heldSettlement, lockerReturn }, { name }) => ({
      title: t('studentMutations:markStudentLeft.entry', { name }),
      details: [
        describeCancelledCount(cancellations.length),
        ...cancellations.map(describeSettlement),
        ...(heldSettlement ? describeHeldSettlement(heldSettlement) : []),
        describeWaiver(sumAmounts(waivers)),
        lockerReturn && t('lockers:return.done'),
      ],
    }),
    getActivityTitle: ({ name }) => t('studentMutations:markStudentLeft.activity', { name }),
    listActivityDetails: ({ details: { recordCount, paidPaise, discountPaise, ...details } }) => [
      describeCancelledCount(recordCount),
      paidPaise && t('studentMutations:paymentsUndone', { amount: formatRupees(paidPaise) }),
      ...listSettledAmounts({ ...details, paidPaise: details.amountPaise }),
      describeWaiver(discountPaise),
    ],
    findCorrection: findStudentLink,
  },
  deleteStudent: {
    icon: 'student',
    describeEntry: (_input, { name }) => ({
      title: t('studentMutations:deleteStudent.entry', { name }),
    }),
    getActivityTitle: () => t('studentMutations:deleteStudent.activity'),
    listActivityDetails: ({ details: { amountPaise } }) => [
      amountPaise && t('studentMutations:wasDue', { amount: formatRupees(amountPaise) }),
    ],
    findCorrection: findStudentLink,
  },
  eraseStudent: {
    icon: 'student',
    describeEntry: () => ({ title: t('studentMutations:eraseStudent.entry') }),
    getActivityTitle: () => t('studentMutations:eraseStudent.activity'),
    findCorrection: findStudentLink,
  },
};

export const STUDENT_PRESENTATION = {
  presenters: STUDENT_PRESENTERS,
  exportSheets: [STUDENTS_SHEET],
};
