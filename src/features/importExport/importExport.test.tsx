import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

const HEADER = 'Name,Mobile,Seat,From,To,Fee,Paid';
const KAVYA = 'Kavya Rao,9000070001,1,01/01/2027,30/01/2027,800,500';
const DEV = 'Dev Patel,9000070002,2,20/12/2026,18/01/2027,800,800';

async function chooseRegister(app, lines, fileName = 'register.csv') {
  app.services.filePicker.nextFile = {
    fileName,
    bytes: new TextEncoder().encode(lines.join('\n')),
  };
  await pressControl('Choose a file');
}

async function confirmImport(buttonName) {
  await pressControl(buttonName);
  await pressControl('Import');
}

async function waitForRecordCount(library, collectionName, expectedCount) {
  await waitFor(async () =>
    expect(await library.listRecords(collectionName)).toHaveLength(expectedCount),
  );
}

test('good rows are imported first, and a row that is fixed in place follows', async () => {
  const library = await seedTestLibrary();
  const app = await renderApp('/import', { library });
  await chooseRegister(app, [HEADER, KAVYA, DEV.replace('9000070002', '9.00007E+09')]);

  await confirmImport('Import 1 student');
  await pressControl(/rounded by the spreadsheet/);
  await fillField('Mobile', '9000070002');
  await pressControl('Save row');
  await confirmImport('Import 1 student');

  expect(await screen.findByText('₹800 is recorded as paid, and ₹0 as due.')).toBeOnTheScreen();
  await waitForRecordCount(library, 'payments', 2);
});

test('an offline import survives a restart with its progress, and the same file adds nothing', async () => {
  const library = await seedTestLibrary();
  const app = await renderApp('/import', { library });
  await screen.findByText('What it needs');
  await app.goOffline();
  await chooseRegister(app, [HEADER, KAVYA, DEV]);
  await confirmImport('Import 2 students');
  await screen.findByText('2 students added');

  await app.restartApp('/import');
  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
  await chooseRegister(app, [HEADER, KAVYA, DEV]);
  expect(await screen.findByRole('tab', { name: 'Ready 0' })).toBeOnTheScreen();

  await app.goOnline();
  await waitFor(() => expect(screen.queryByText('Import in progress')).toBeNull());
  await waitForRecordCount(library, 'payments', 2);
});

test('a column with an unknown heading is mapped by hand', async () => {
  const app = await renderApp('/import', { library: await seedTestLibrary() });
  await chooseRegister(app, [HEADER.replace('Mobile', 'Reach at'), KAVYA]);

  await pressControl('Reach at: Do not import');
  await pressControl('Mobile', 'radio');
  await pressControl('Use these columns');

  expect(await screen.findByRole('button', { name: 'Import 1 student' })).toBeOnTheScreen();
});

test('an answer to a question changes what is imported', async () => {
  const app = await renderApp('/import', { library: await seedTestLibrary() });
  await chooseRegister(app, [HEADER, KAVYA, DEV.replace(/800$/, '1000')]);
  await screen.findByText('1 row has paid more than its fee. What is the rest?');

  await pressControl('An advance', 'radio');

  expect(await screen.findByRole('button', { name: 'Import 2 students' })).toBeOnTheScreen();
});

test('a manager can export, and is not offered the import', async () => {
  const library = await seedTestLibrary();
  await library.admitStudent();
  const app = await renderApp('/import-export', { library, permissions: ['reports'] });

  await pressControl('Export workbook');

  await waitFor(() =>
    expect(app.services.sharing.sharedFiles).toMatchObject([{ fileType: 'xlsx' }]),
  );
  expect(screen.queryByText('Invoices')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Import students' })).toBeNull();
});
