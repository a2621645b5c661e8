import type { ATTENDANCE_MUTATIONS } from '../../domain/attendance';
import { formatDate, getShiftName, t } from '../../i18n';
import type { Presenters } from '../syncStatus/presenterTypes';
import { buildAttendanceHref } from './attendanceLink';
import { ATTENDANCE_SHEET } from './exportSheets';

const ATTENDANCE_PRESENTERS: Presenters<typeof ATTENDANCE_MUTATIONS> = {
  recordAttendance: {
    icon: 'seat',
    describeEntry: ({ date, shiftId, presentIds }, { view, today }) => ({
      title: t('attendance:title'),
      details: [
        formatDate(date, today),
        view && getShiftName(view, shiftId),
        t('attendance:presentCount', { presentCount: presentIds.length }),
      ],
    }),
    getActivityTitle: () => t('attendance:activity'),
    listActivityDetails: ({ view, details }) => [
      getShiftName(view, details.recordId ?? null),
      t('attendance:presentCount', { presentCount: details.recordCount ?? 0 }),
    ],
    findCorrection: ({ date, shiftId }) => ({
      label: t('attendance:open'),
      href: buildAttendanceHref({ date, shiftId: shiftId ?? undefined }),
    }),
  },
};

export const ATTENDANCE_PRESENTATION = {
  presenters: ATTENDANCE_PRESENTERS,
  exportSheets: [ATTENDANCE_SHEET],
};
