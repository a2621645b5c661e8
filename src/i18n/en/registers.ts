/** The `field` and `status` texts are also cells of the export, which the import must recognise. */
export const registers = {
  'field.name': 'Name',
  'field.mobile': 'Mobile',
  'field.seat': 'Seat',
  'field.room': 'Room',
  'field.shift': 'Shift',
  'field.shiftHours': 'Shift hours',
  'field.plan': 'Plan',
  'field.duration': 'Plan length',
  'field.startDate': 'Start date',
  'field.endDate': 'End date',
  'field.dueDate': 'Next due date',
  'field.period': 'From and to',
  'field.joinedOn': 'Joined on',
  'field.leftOn': 'Left on',
  'field.pauses': 'Pauses',
  'field.fee': 'Fee',
  'field.monthlyFee': 'Monthly fee',
  'field.discount': 'Discount',
  'field.paid': 'Paid',
  'field.month': 'Paid month',
  'field.earlierDue': 'Earlier dues',
  'field.balance': 'Balance',
  'field.paidOn': 'Paid on',
  'field.mode': 'Payment mode',
  'field.status': 'Status',
  'field.registrationFee': 'Registration fee',
  'field.deposit': 'Deposit',
  'field.advance': 'Advance held',
  'field.locker': 'Locker',
  'field.lockerFee': 'Locker fee',
  'field.planPrice': 'Plan price',
  'field.agreedPrice': 'Agreed price',
  'field.altMobile': 'Alternate mobile',
  'field.address': 'Address',
  'field.guardianName': 'Guardian',
  'field.guardianMobile': 'Guardian’s mobile',
  'field.exam': 'Exam',
  'field.idType': 'ID type',
  'field.idNumber': 'ID, last four',
  'field.notes': 'Notes',
  'status.cancelled': 'Cancelled',
  'status.erased': 'Erased',
  'status.renewal': 'Renewal',
  sampleStudent: 'Student {{number}}',

  row: 'Row {{rowNumber}}',
  sheetRow: '{{sheetName}}, row {{rowNumber}}',
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count}} rows',
  column: 'Column {{letter}}',
  sample: 'Such as {{text}}',
  hiddenSheet: 'Hidden in the file',
  'planName.full_day': '{{name}} (full day)',
  'planName.shift': '{{name}} (shift)',
  'planName.unreserved': '{{name}} (unreserved)',

  'file.otherFormat':
    'Baithak cannot read .{{extension}} files. Open it, save it as .xlsx or CSV, and choose that.',
  'file.unclosedQuote':
    'Row {{rowNumber}} has a quotation mark (") that is not closed. Remove it and try again.',
  'file.notSpreadsheet':
    'This is not a spreadsheet. Choose an Excel (.xlsx) or CSV file with one student in each row.',
  'file.fileTooLarge':
    'This file is larger than {{megabytes}} MB. Remove its pictures and other sheets, or split it into parts.',
  'file.textTooLarge': 'This is more than {{megabytes}} MB of text. Paste one part at a time.',
  'file.workbookTooLarge':
    'This workbook is too large to read. Copy up to {{rowLimit}} rows of students into a new file, and choose that.',
  'file.tooManySheets':
    'This workbook has more than {{sheetLimit}} sheets. Copy the sheets of students into a new file, and choose that.',
  'file.tooManyRows':
    'This register has more than {{rowLimit}} rows. Split it, and import one part at a time.',
  'file.notUtf8':
    'This file is not saved as UTF-8 text. Open it, save it as “CSV UTF-8” or as .xlsx, and choose that.',
  'file.notWorkbook':
    'This file has a password, or is not really an .xlsx file. Open it, save it again as .xlsx without a password, and choose that.',
  'file.damaged': 'This workbook is damaged. Open it, save it again as .xlsx, and choose that.',
  'file.noStudents': 'There are no students here. Put one in each row, under the headings.',
  'file.singleColumn': 'There is only one column here. Put names and mobiles in separate columns.',
  'file.noRequiredColumns':
    'No row has both a Name and a Mobile heading. Add them above the students.',

  'cell.notAmount': '{{field}} “{{text}}” is not an amount. Write it like 800 or 1,200.50.',
  'cell.notDate': '{{field}} “{{text}}” is not a real date. Write it like 13 Jan 2027.',
  'cell.notMobile': '{{field}} “{{text}}” is not a 10-digit number.',
  'cell.roundedMobile':
    '{{field}} “{{text}}” was rounded by the spreadsheet, so digits are lost. Type the number again.',
  'cell.lostLetters':
    '{{field}} “{{text}}” lost its letters when the file was saved. Type it again, or save the register as .xlsx.',
  'cell.notDuration': '{{field}} “{{text}}” is not a length. Write it like 3 months or 30 days.',
  'cell.notPeriod':
    '{{field}} “{{text}}” is not two dates. Clear it, and choose the start and end dates.',
  'cell.notPauses':
    '{{field}} “{{text}}” cannot be read. Clear it, and pause the student after the import.',
  'cell.notMonth': '{{field}} “{{text}}” is not a month. Write it like Jan 2027.',
  'cell.notStatus': '{{field}} “{{text}}” is not Active, Expired or Left.',
  'cell.notMode': '{{field}} “{{text}}” is not Cash, UPI, Card, Bank or Other.',
  'cell.notLocker': '{{field}} “{{text}}” does not say which locker. Type its number.',
  'cell.severalLabels': '{{field}} “{{text}}” names more than one. Keep one.',
  'cell.missingYear': '{{field}} “{{text}}” has no year.',
  'cell.guessedYear': '{{field}} “{{text}}” has a guessed year. Check it, and save the row.',
  'cell.distantDate': '{{field}} “{{text}}” is years away from today. Check its year.',
  'cell.sharedAmount':
    '{{field}} “{{text}}” is one cell shared with the row above. Type this student’s own amount.',
  'cell.undecidedShift': '{{field}} “{{text}}” has no hours. Choose them under Summary.',
  'problem.endsBeforeStart': 'It ends on {{endDate}}, before it starts on {{startDate}}.',
  'problem.balanceMismatch':
    'A fee of {{total}} with {{paid}} paid does not leave a balance of {{balance}}.',
  'problem.duplicateMobile': '{{row}} ({{name}}) has the same mobile.',
  'problem.mixedDateOrder':
    '“{{text}}” has its day and month the other way round from “{{otherText}}” ({{row}}).',
  'problem.noShiftPrice': 'The fee is missing, and {{planName}} has no price for this shift.',
  'problem.rejected': '{{reason}} ({{row}})',
  'problem.missingName': 'The name is missing.',
  'problem.missingMobile': 'The mobile is missing.',
  'problem.missingFee': 'The fee is missing.',
  'problem.missingDate': 'The start or end date is missing.',
  'problem.implausiblePlan': 'The fee is too small for so many months. Check the dates.',
  'problem.futureStart': 'It starts weeks from now. Check the day and month.',
  'problem.extraCells':
    'This row has more values than there are headings, so some may be in the wrong column. Look for a comma inside a name or an amount.',
  'problem.paidAboveFee': 'The paid amount is more than the fee.',
  'problem.earlierDueAboveTotal':
    'The earlier dues are more than the paid amount and the balance together.',
  'problem.partialWithoutAmount':
    'It is partly paid, but the register does not say how much. Type the paid amount.',
  'problem.futureLeaving': 'The date of leaving is after today.',
  'problem.noPlan': 'The fee is missing. Choose a plan under Summary.',
  'problem.noFreeSeat': 'The seat is missing, and none is free. Type a new seat.',
  'problem.renewalWithoutStudent': 'This is a renewal, and the student’s own row is not ready.',

  'question.sheet': 'Import the sheet “{{name}}”?',
  'question.column': 'What does the column “{{name}}” hold?',
  'question.dateOrder': 'Some dates have the month first. How is the register written?',
  'question.currentPeriod_one':
    '{{count}} row has only an old joining date. What is its current period?',
  'question.currentPeriod_other':
    '{{count}} rows have only an old joining date. What is their current period?',
  'question.joiningSpan_one':
    '{{count}} row runs for months from its joining date. Which dates is its fee for?',
  'question.joiningSpan_other':
    '{{count}} rows run for months from their joining date. Which dates is their fee for?',
  'question.newerPeriod_one':
    '{{count}} student is already in your library, and has a newer period here. Add it as a renewal?',
  'question.newerPeriod_other':
    '{{count}} students are already in your library, and have a newer period here. Add these as renewals?',
  'question.missingYear_one': '{{count}} row has a date without a year. Which year is it?',
  'question.missingYear_other': '{{count}} rows have dates without a year. Which year is it?',
  'question.distantDate_one': '{{count}} row has a date that is years away. Is it right?',
  'question.distantDate_other': '{{count}} rows have dates that are years away. Are they right?',
  'question.implausiblePlan_one':
    '{{count}} row runs for more months than its fee would buy. Are its dates right?',
  'question.implausiblePlan_other':
    '{{count}} rows run for more months than their fee would buy. Are their dates right?',
  'question.unpaidMonths_one':
    '{{count}} row has an earlier month that is not fully paid. Is it still due?',
  'question.unpaidMonths_other':
    '{{count}} rows have earlier months that are not fully paid. Are they still due?',
  'question.balanceAboveFee_one':
    '{{count}} row owes more than its fee explains. What is the rest?',
  'question.balanceAboveFee_other':
    '{{count}} rows owe more than their fee explains. What is the rest?',
  'question.balanceBelowFee_one':
    'In {{count}} row, paid and balance add up to less than the fee. What is the difference?',
  'question.balanceBelowFee_other':
    'In {{count}} rows, paid and balance add up to less than the fee. What is the difference?',
  'question.paidAboveFee_one': '{{count}} row has paid more than its fee. What is the rest?',
  'question.paidAboveFee_other': '{{count}} rows have paid more than their fee. What is the rest?',
  'question.extrasInPaid_one':
    '{{count}} row has a deposit, registration fee or locker fee. Does Paid include it? A fee that it does not include is not billed.',
  'question.extrasInPaid_other':
    '{{count}} rows have a deposit, registration fee or locker fee. Does Paid include it? A fee that it does not include is not billed.',
  'question.partialPayment_one': '{{count}} row is partly paid, with no amount. How much is due?',
  'question.partialPayment_other':
    '{{count}} rows are partly paid, with no amount. How much is due?',
  'question.missingPaid_one': '{{count}} row has no paid amount. Was the fee paid?',
  'question.missingPaid_other': '{{count}} rows have no paid amount. Was the fee paid?',
  'question.mixedModes_one':
    '{{count}} row was paid in more than one mode. Which should be recorded?',
  'question.mixedModes_other':
    '{{count}} rows were paid in more than one mode. Which should be recorded?',
  'question.missingFee_one': '{{count}} row has no fee. What should be billed?',
  'question.missingFee_other': '{{count}} rows have no fee. What should be billed?',
  'question.ownPrice_one':
    '{{count}} row has a fee that is not its plan’s. What does a renewal cost?',
  'question.ownPrice_other':
    '{{count}} rows have a fee that is not their plan’s. What does a renewal cost?',
  'question.oneDate_one': '{{count}} row has only one of its two dates. How long does it run?',
  'question.oneDate_other':
    '{{count}} rows have only one of their two dates. How long do they run?',
  'question.missingSeat_one': '{{count}} row has no seat. Where does the student sit?',
  'question.missingSeat_other': '{{count}} rows have no seat. Where do the students sit?',
  'question.repeatedSeat_one':
    '{{count}} row is in rooms that repeat seat numbers. Are they different seats?',
  'question.repeatedSeat_other':
    '{{count}} rows are in rooms that repeat seat numbers. Are they different seats?',
  'question.hiddenRow_one': '{{count}} row is hidden in the file. Import it?',
  'question.hiddenRow_other': '{{count}} rows are hidden in the file. Import them?',
  'question.swappedDates_one':
    'In {{count}} row, the spreadsheet seems to have swapped day and month. Swap them back?',
  'question.swappedDates_other':
    'In {{count}} rows, the spreadsheet seems to have swapped day and month. Swap them back?',
  'question.futureStart_one': '{{count}} row starts weeks from now. Is its date right?',
  'question.futureStart_other': '{{count}} rows start weeks from now. Are their dates right?',
  'question.missingShift_one':
    '{{count}} row has no shift, and a row above it has one. Which is it in?',
  'question.missingShift_other':
    '{{count}} rows have no shift, and a row above them has one. Which are they in?',
  'question.struckRow_one': '{{count}} row is struck through. Import it?',
  'question.struckRow_other': '{{count}} rows are struck through. Import them?',
  'dateOrder.dayFirst': 'Day first',
  'dateOrder.monthFirst': 'Month first',
  'answer.swap': 'Swap back',
  'answer.rowAbove': 'As in the row above',
  'answer.blankShift': 'Full day',
  'answer.roomSeats': 'Different seats',
  'answer.sameSeats': 'The same seats',
  'answer.coveringToday': 'The one running now',
  'answer.fromJoining': 'From the joining date',
  'answer.byFee': 'Judge by the fee',
  'answer.lastMonth': 'The last month',
  'answer.wholeSpan': 'Since joining',
  'answer.leaveOut': 'Leave out',
  'answer.include': 'Include',
  'answer.renew': 'Renew',
  'answer.nearestYear': 'The nearest year',
  'answer.fix': 'I will fix each row',
  'answer.keep': 'Keep as written',
  'answer.absent': 'Not due',
  'answer.earlierDue': 'Earlier dues',
  'answer.discount': 'A discount',
  'answer.advance': 'An advance',
  'answer.whenAboveFee': 'Where Paid is above the fee',
  'answer.always': 'In every row',
  'answer.due': 'Fee is due',
  'answer.paid': 'Paid in full',
  'answer.other': 'Other',
  'answer.cash': 'Cash',
  'answer.upi': 'UPI',
  'answer.planPrice': 'The plan’s price',
  'answer.agreedPrice': 'Their own fee',
  'answer.planLength': 'As long as the plan',
  'answer.freeSeat': 'First free seat',
  'answer.unreserved': 'No fixed seat',
} as const;
