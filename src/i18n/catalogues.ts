import { activity as activityEn } from './en/activity';
import { attendance as attendanceEn } from './en/attendance';
import { auth as authEn } from './en/auth';
import { billingMutations as billingMutationsEn } from './en/billingMutations';
import { cashSummary as cashSummaryEn } from './en/cashSummary';
import { closings as closingsEn } from './en/closings';
import { common as commonEn } from './en/common';
import { components as componentsEn } from './en/components';
import { dates as datesEn } from './en/dates';
import { documents as documentsEn } from './en/documents';
import { enquiries as enquiriesEn } from './en/enquiries';
import { enrolment as enrolmentEn } from './en/enrolment';
import { expenses as expensesEn } from './en/expenses';
import { fees as feesEn } from './en/fees';
import { financeMutations as financeMutationsEn } from './en/financeMutations';
import { floorPlan as floorPlanEn } from './en/floorPlan';
import { followUp as followUpEn } from './en/followUp';
import { heldMoney as heldMoneyEn } from './en/heldMoney';
import { home as homeEn } from './en/home';
import { importExport as importExportEn } from './en/importExport';
import { libraries as librariesEn } from './en/libraries';
import { libraryMutations as libraryMutationsEn } from './en/libraryMutations';
import { lockers as lockersEn } from './en/lockers';
import { managers as managersEn } from './en/managers';
import { membershipMutations as membershipMutationsEn } from './en/membershipMutations';
import { messageMutations as messageMutationsEn } from './en/messageMutations';
import { messages as messagesEn } from './en/messages';
import { monthlyBills as monthlyBillsEn } from './en/monthlyBills';
import { more as moreEn } from './en/more';
import { notices as noticesEn } from './en/notices';
import { pauses as pausesEn } from './en/pauses';
import { periods as periodsEn } from './en/periods';
import { photos as photosEn } from './en/photos';
import { planMutations as planMutationsEn } from './en/planMutations';
import { plans as plansEn } from './en/plans';
import { profit as profitEn } from './en/profit';
import { recovery as recoveryEn } from './en/recovery';
import { registerMutations as registerMutationsEn } from './en/registerMutations';
import { registers as registersEn } from './en/registers';
import { rejectedPayments as rejectedPaymentsEn } from './en/rejectedPayments';
import { rejections as rejectionsEn } from './en/rejections';
import { reports as reportsEn } from './en/reports';
import { review as reviewEn } from './en/review';
import { rooms as roomsEn } from './en/rooms';
import { seatMutations as seatMutationsEn } from './en/seatMutations';
import { seats as seatsEn } from './en/seats';
import { settings as settingsEn } from './en/settings';
import { sheets as sheetsEn } from './en/sheets';
import { shell as shellEn } from './en/shell';
import { studentDetails as studentDetailsEn } from './en/studentDetails';
import { studentMutations as studentMutationsEn } from './en/studentMutations';
import { students as studentsEn } from './en/students';
import { syncStatus as syncStatusEn } from './en/syncStatus';
import { templates as templatesEn } from './en/templates';
import { validation as validationEn } from './en/validation';
import { activity as activityHi } from './hi/activity';
import { attendance as attendanceHi } from './hi/attendance';
import { auth as authHi } from './hi/auth';
import { billingMutations as billingMutationsHi } from './hi/billingMutations';
import { cashSummary as cashSummaryHi } from './hi/cashSummary';
import { closings as closingsHi } from './hi/closings';
import { common as commonHi } from './hi/common';
import { components as componentsHi } from './hi/components';
import { dates as datesHi } from './hi/dates';
import { documents as documentsHi } from './hi/documents';
import { enquiries as enquiriesHi } from './hi/enquiries';
import { enrolment as enrolmentHi } from './hi/enrolment';
import { expenses as expensesHi } from './hi/expenses';
import { fees as feesHi } from './hi/fees';
import { financeMutations as financeMutationsHi } from './hi/financeMutations';
import { floorPlan as floorPlanHi } from './hi/floorPlan';
import { followUp as followUpHi } from './hi/followUp';
import { heldMoney as heldMoneyHi } from './hi/heldMoney';
import { home as homeHi } from './hi/home';
import { importExport as importExportHi } from './hi/importExport';
import { libraries as librariesHi } from './hi/libraries';
import { libraryMutations as libraryMutationsHi } from './hi/libraryMutations';
import { lockers as lockersHi } from './hi/lockers';
import { managers as managersHi } from './hi/managers';
import { membershipMutations as membershipMutationsHi } from './hi/membershipMutations';
import { messageMutations as messageMutationsHi } from './hi/messageMutations';
import { messages as messagesHi } from './hi/messages';
import { monthlyBills as monthlyBillsHi } from './hi/monthlyBills';
import { more as moreHi } from './hi/more';
import { notices as noticesHi } from './hi/notices';
import { pauses as pausesHi } from './hi/pauses';
import { periods as periodsHi } from './hi/periods';
import { photos as photosHi } from './hi/photos';
import { planMutations as planMutationsHi } from './hi/planMutations';
import { plans as plansHi } from './hi/plans';
import { profit as profitHi } from './hi/profit';
import { recovery as recoveryHi } from './hi/recovery';
import { registerMutations as registerMutationsHi } from './hi/registerMutations';
import { registers as registersHi } from './hi/registers';
import { rejectedPayments as rejectedPaymentsHi } from './hi/rejectedPayments';
import { rejections as rejectionsHi } from './hi/rejections';
import { reports as reportsHi } from './hi/reports';
import { review as reviewHi } from './hi/review';
import { rooms as roomsHi } from './hi/rooms';
import { seatMutations as seatMutationsHi } from './hi/seatMutations';
import { seats as seatsHi } from './hi/seats';
import { settings as settingsHi } from './hi/settings';
import { sheets as sheetsHi } from './hi/sheets';
import { shell as shellHi } from './hi/shell';
import { studentDetails as studentDetailsHi } from './hi/studentDetails';
import { studentMutations as studentMutationsHi } from './hi/studentMutations';
import { students as studentsHi } from './hi/students';
import { syncStatus as syncStatusHi } from './hi/syncStatus';
import { templates as templatesHi } from './hi/templates';
import { validation as validationHi } from './hi/validation';

/** The texts of each namespace, by language. */
export const CATALOGUES = {
  activity: { en: activityEn, hi: activityHi },
  attendance: { en: attendanceEn, hi: attendanceHi },
  auth: { en: authEn, hi: authHi },
  billingMutations: { en: billingMutationsEn, hi: billingMutationsHi },
  cashSummary: { en: cashSummaryEn, hi: cashSummaryHi },
  closings: { en: closingsEn, hi: closingsHi },
  common: { en: commonEn, hi: commonHi },
  components: { en: componentsEn, hi: componentsHi },
  dates: { en: datesEn, hi: datesHi },
  documents: { en: documentsEn, hi: documentsHi },
  enquiries: { en: enquiriesEn, hi: enquiriesHi },
  enrolment: { en: enrolmentEn, hi: enrolmentHi },
  expenses: { en: expensesEn, hi: expensesHi },
  fees: { en: feesEn, hi: feesHi },
  financeMutations: { en: financeMutationsEn, hi: financeMutationsHi },
  floorPlan: { en: floorPlanEn, hi: floorPlanHi },
  followUp: { en: followUpEn, hi: followUpHi },
  heldMoney: { en: heldMoneyEn, hi: heldMoneyHi },
  home: { en: homeEn, hi: homeHi },
  importExport: { en: importExportEn, hi: importExportHi },
  libraries: { en: librariesEn, hi: librariesHi },
  libraryMutations: { en: libraryMutationsEn, hi: libraryMutationsHi },
  lockers: { en: lockersEn, hi: lockersHi },
  managers: { en: managersEn, hi: managersHi },
  membershipMutations: { en: membershipMutationsEn, hi: membershipMutationsHi },
  messageMutations: { en: messageMutationsEn, hi: messageMutationsHi },
  messages: { en: messagesEn, hi: messagesHi },
  monthlyBills: { en: monthlyBillsEn, hi: monthlyBillsHi },
  more: { en: moreEn, hi: moreHi },
  notices: { en: noticesEn, hi: noticesHi },
  pauses: { en: pausesEn, hi: pausesHi },
  periods: { en: periodsEn, hi: periodsHi },
  photos: { en: photosEn, hi: photosHi },
  planMutations: { en: planMutationsEn, hi: planMutationsHi },
  plans: { en: plansEn, hi: plansHi },
  profit: { en: profitEn, hi: profitHi },
  recovery: { en: recoveryEn, hi: recoveryHi },
  registerMutations: { en: registerMutationsEn, hi: registerMutationsHi },
  registers: { en: registersEn, hi: registersHi },
  rejectedPayments: { en: rejectedPaymentsEn, hi: rejectedPaymentsHi },
  rejections: { en: rejectionsEn, hi: rejectionsHi },
  reports: { en: reportsEn, hi: reportsHi },
  review: { en: reviewEn, hi: reviewHi },
  rooms: { en: roomsEn, hi: roomsHi },
  seatMutations: { en: seatMutationsEn, hi: seatMutationsHi },
  seats: { en: seatsEn, hi: seatsHi },
  settings: { en: settingsEn, hi: settingsHi },
  sheets: { en: sheetsEn, hi: sheetsHi },
  shell: { en: shellEn, hi: shellHi },
  studentDetails: { en: studentDetailsEn, hi: studentDetailsHi },
  studentMutations: { en: studentMutationsEn, hi: studentMutationsHi },
  students: { en: studentsEn, hi: studentsHi },
  syncStatus: { en: syncStatusEn, hi: syncStatusHi },
  templates: { en: templatesEn, hi: templatesHi },
  validation: { en: validationEn, hi: validationHi },
};
