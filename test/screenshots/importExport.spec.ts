import { TEST_LOGINS } from '../../dev/demo/testLogins';
import { addDaysToDate } from '../../src/domain';
import { FILE_TYPES } from '../../src/services/device/files/fileTypes';
import {
  closeSheet,
  expect,
  goOffline,
  openLibrary,
  pickFile,
  pressButton,
  signInToLibrary,
  test,
  waitForSharedFile,
} from '../support/browser';
import { buildWorkbook } from '../support/workbookXml';

const SUSPEND_DELAY_MS = 1000;

function buildRegister(today) {
  const formatDay = (dayOffset) => addDaysToDate(today, dayOffset).split('-').reverse().join('/');
  const formatPeriod = (dayOffset) => `${formatDay(dayOffset)},${formatDay(dayOffset + 29)}`;
  return [
    'Sr,Student name,Mob. No.,Seat,Shift,Joining date,Valid till,Fees,Paid,Remarks',
    `1,Kavya Rao,9000010001,1,Full day,${formatPeriod(-6)},900,900,`,
    `2,सुनीता देवी,9000010002,2,Morning,${formatPeriod(-20)},500,200,Pays on Monday`,
    `3,Harpreet Singh,9000010003,2,Evening,${formatPeriod(-45)},500,0,`,
    `4,Venkata Satya Lakshmi Narasimha Subrahmanyam Chakravarthy Rao,9000010004,12,Full day,${formatPeriod(-2)},"10,00,000","9,00,000.50",`,
    `5,Joseph Mathew,9.00001E+09,3,Full day,${formatPeriod(-3)},900,900,`,
    `6,Farah Sheikh,9000010006,1,Full day,${formatPeriod(-1)},900,900,`,
    `7,Dev Patel,9000010007,14,Batch B,${formatPeriod(-1)},500,500,`,
  ].join('\n');
}

async function chooseRegister(page, text, name = 'Register 2027.csv') {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
  await pickFile(page.getByRole('button', { name: 'Choose a file' }), file);
}

/** Long work yields with `setTimeout(resolve, 0)`. Dropping that timer holds it at its progress bar. */
async function suspendAtProgressBar(page, startWork, progressLabel) {
  const timers = await page.evaluateHandle((label) => {
    const { setTimeout } = window;
    // A fast clock makes short work yield too.
    const getTime = performance.now.bind(performance);
    performance.now = () => getTime() * 50;
    const hasProgressBar = () =>
      document.querySelector(`[role=progressbar][aria-label^="${label}"]`);
    const isResolver = (callback) => String(callback).includes('[native code]');
    Object.assign(window, {
      setTimeout: (callback, delayMs) =>
        delayMs === 0 && isResolver(callback) && hasProgressBar()
          ? 0
          : setTimeout(callback, delayMs),
    });
    return { setTimeout };
  }, progressLabel);
  await startWork();
  await expect(page.getByRole('progressbar', { name: progressLabel })).toBeVisible();
  await page.waitForTimeout(SUSPEND_DELAY_MS);
  await timers.evaluate((originals) => {
    Object.assign(window, originals);
    Reflect.deleteProperty(performance, 'now');
  });
}

test('import and export', async ({ page, captureScreen }) => {
  await signInToLibrary(page, TEST_LOGINS.owner, 'North Hall');
  await page.goto('/import-export');
  await expect(page.getByRole('button', { name: 'Export workbook' })).toBeVisible();
  await captureScreen(page, 'import-export', { includeNarrow: true });

  await pressButton(page, 'Export workbook');
  await waitForSharedFile(page);
  await suspendAtProgressBar(
    page,
    () => pressButton(page, 'Export workbook'),
    'Writing the workbook',
  );
  await captureScreen(page, 'export-progress', { includeNarrow: true });
});

test('questions about a register', async ({ page, library, captureScreen }) => {
  const header = 'Name,Mobile,Seat,Date of Joining,Monthly fee,Deposit,Locker,Paid,Dues,Fine';
  const joinedOn = addDaysToDate(library.today, -100);
  const bytes = buildWorkbook(
    {
      name: 'Morning',
      rows: [
        header,
        `Kavya Rao,9000010001,1,${joinedOn},600,500,L4,1100,,50`,
        `सुनीता देवी,9000010002,Unallocated,${joinedOn},600,,,,1200,`,
        `Dev Patel,9000010003,2,${joinedOn},750,,,750,,`,
      ],
    },
    { name: '2025', isHidden: true, rows: [header, 'Old Holder,9000010009,1'] },
  );
  await openLibrary(page, library);
  await page.goto('/import');
  const file = {
    name: 'Register.xlsx',
    mimeType: FILE_TYPES.xlsx.mimeType,
    buffer: Buffer.from(bytes),
  };
  await pickFile(page.getByRole('button', { name: 'Choose a file' }), file);
  await expect(page.getByRole('button', { name: 'Import 3 students' })).toBeEnabled();
  await captureScreen(page, 'import-questions', { includeNarrow: true });

  await page.getByRole('radio', { name: 'Their own fee' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-questions-end', { includeNarrow: true });

  await page.getByRole('tab', { name: /^Ready/ }).click();
  await captureScreen(page, 'import-ready-terms', { includeNarrow: true });
});

/** Registers that ask most questions between them. */
function buildAmbiguousRegisters(today) {
  const getDate = (dayOffset) => addDaysToDate(today, dayOffset);
  const period = `${getDate(-5)},${getDate(24)}`;
  const year = Number(today.slice(0, 4));
  const struckCells = [9000010006, 6].map((value) => ({ value, format: 'struck' as const }));
  return {
    seats: {
      hiddenRowNumbers: [7],
      rows: [
        'Name,Mobile,Seat,Shift,From,To,Fee,Paid,Mode',
        'Hall A',
        `Kavya Rao,9000010001,1,Morning,${period},500,500,Cash+UPI`,
        `Dev Patel,9000010002,,,${period},,0`,
        'Hall B',
        `सुनीता देवी,9000010003,1,Morning,${getDate(90)},,500,500`,
        `Farah Sheikh,9000010005,5,Morning,${period},500,500`,
        ['Joseph Mathew', ...struckCells],
      ],
    },
    months: {
      rows: [
        'Name,Mobile,Seat,Joined on,Fee,Oct,Nov,Dec',
        `Kavya Rao,9000010001,1,${year - 1}-03-10,800,800,,800`,
        `Dev Patel,9000010002,2,15/11/${year - 1},800,,800,800`,
      ],
    },
    amounts: {
      rows: [
        'Name,Mobile,Seat,Joined on,Start,End,Fee,Paid,Balance,Status',
        `Kavya Rao,9000010001,1,,${period},800,900`,
        `Dev Patel,9000010002,2,,${period},800,300,100`,
        `सुनीता देवी,9000010003,3,,${period},800,,,Partial`,
        `Farah Sheikh,9000010004,4,,${getDate(-5)},${year + 45}-02-04,800,800`,
        `Joseph Mathew,9000010005,5,${getDate(-100)},,${getDate(20)},800,800`,
        `Harpreet Singh,9000010006,6,,${getDate(-340)},${getDate(20)},800,800`,
        'Om Joshi,9000010007,7,,12/25,,800,800',
      ],
    },
  };
}

for (const topic of ['seats', 'amounts', 'months']) {
  test(`questions about ${topic}`, async ({ page, library, captureScreen }) => {
    const buffer = Buffer.from(buildWorkbook(buildAmbiguousRegisters(library.today)[topic]));
    await openLibrary(page, library);
    await page.goto('/import');
    const file = { name: 'Register.xlsx', mimeType: FILE_TYPES.xlsx.mimeType, buffer };
    await pickFile(page.getByRole('button', { name: 'Choose a file' }), file);
    await expect(page.getByRole('button', { name: /^Import \d/ })).toBeEnabled();

    const questions = await page.getByRole('radiogroup', { name: /\?/ }).all();
    for (const [index, question] of questions.entries()) {
      if (index % 3 !== 1) continue;
      await question.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await captureScreen(page, `import-questions-${topic}-${(index + 2) / 3}`);
    }
    expect(questions.length).toBeGreaterThan(1);
  });
}

test('a long register', async ({ ownerPage: page, captureScreen }) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Student ${index},${9000010000 + index}`);
  await page.goto('/import');
  const register = ['Name,Mobile', ...rows].join('\n');
  await suspendAtProgressBar(page, () => chooseRegister(page, register), 'Checking rows');
  await captureScreen(page, 'import-checking');
});

test('choosing a register', async ({ ownerPage: page, captureScreen }) => {
  await page.goto('/import-export');
  await expect(page.getByText('Once you have students')).toBeVisible();
  await captureScreen(page, 'import-export-empty');

  await page.getByRole('button', { name: 'Import students' }).click();
  await expect(page.getByText('What it needs')).toBeVisible();
  await captureScreen(page, 'import-source', { includeNarrow: true });

  await chooseRegister(page, '%PDF', 'Register.pdf');
  await expect(page.getByText('This is not a spreadsheet')).toBeVisible();
  await captureScreen(page, 'import-refused');

  await page.getByRole('button', { name: 'Paste rows instead' }).click();
  await page
    .getByRole('textbox', { name: 'Rows' })
    .fill('Kavya Rao\t9000010001\nDev Patel\t9000010007');
  await captureScreen(page, 'import-paste');

  await page.getByRole('button', { name: 'Check rows' }).click();
  await page.getByRole('button', { name: /^Column A/ }).click();
  await captureScreen(page, 'import-column');
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await page.getByRole('button', { name: 'Use these columns' }).click();
  await captureScreen(page, 'import-columns');

  await page.getByRole('button', { name: /^Column B/ }).click();
  await page.getByRole('radio', { name: 'Mobile', exact: true }).click();
  await page.getByRole('button', { name: 'Use these columns' }).click();
  await expect(page.getByRole('button', { name: 'Import 2 students' })).toBeEnabled();
  await captureScreen(page, 'import-defaults', { includeNarrow: true });

  await goOffline(page);
  await page.getByRole('button', { name: 'Import 2 students' }).click();
  await captureScreen(page, 'import-confirm');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('2 students added')).toBeVisible();
  await captureScreen(page, 'import-done', { includeNarrow: true });
});

test('checking a register', async ({ page, library, captureScreen }) => {
  await openLibrary(page, library);
  await page.goto('/import');
  await chooseRegister(page, buildRegister(library.today));
  await expect(page.getByRole('button', { name: 'Import 4 students' })).toBeEnabled();
  await captureScreen(page, 'import-summary', { includeNarrow: true });

  await page.getByRole('button', { name: /^2 seats not in/ }).click();
  await captureScreen(page, 'import-seats');
  await page.getByRole('dialog').getByRole('button', { name: /^12/ }).click();
  await captureScreen(page, 'import-seat');
  await closeSheet(page);

  await page.getByRole('button', { name: /^Batch B/ }).click();
  await captureScreen(page, 'import-shift');
  await closeSheet(page);

  await page.getByRole('button', { name: /^Plan for shift students/ }).click();
  await captureScreen(page, 'import-plan');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Choose another file' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-summary-end');
  await pressButton(page, /^Dates/);
  await captureScreen(page, 'import-date-order');
  await closeSheet(page);
  await page.getByRole('button', { name: /^First receipt number/ }).click();
  await captureScreen(page, 'import-receipt');
  await closeSheet(page);

  await page.getByRole('tab', { name: /^Ready/ }).click();
  await captureScreen(page, 'import-ready', { includeNarrow: true });
  await page.getByRole('tab', { name: /^To fix/ }).click();
  await captureScreen(page, 'import-problems', { includeNarrow: true });
  await page.getByRole('button', { name: /^Joseph Mathew/ }).click();
  await captureScreen(page, 'import-row', { includeNarrow: true });

  await page.getByRole('button', { name: 'Skip row' }).click();
  await page.getByRole('button', { name: 'Import 4 students' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('tab', { name: 'Others 5' }).click();
  await captureScreen(page, 'import-skipped');
});
