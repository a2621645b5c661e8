import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildExpense } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

const UNSYNCED_NOTICE = 'This report includes changes that have not synced yet.';

async function seedPaidStudent() {
  const library = await seedTestLibrary();
  await library.admitStudent({ name: 'Asha', paidPaise: 500_00 });
  return library;
}

describe('Reports', () => {
  test('a manager with only the reports permission sees no money', async () => {
    const library = await seedPaidStudent();
    await renderApp('/reports?kind=fees', { library, permissions: ['reports'] });

    expect(await screen.findByText('Asha')).toBeOnTheScreen();
    expect(screen.queryByText(/₹|Fee collection|Expenses/)).toBeNull();
  });

  test("a manager with profit and reports sees no student's dues", async () => {
    await renderApp('/reports', {
      library: await seedPaidStudent(),
      permissions: ['reports', 'finance_view'],
    });

    expect(await screen.findByText('Asha')).toBeOnTheScreen();
    expect(screen.queryByText(/₹|Total due/)).toBeNull();
  });

  test('an unsynced deletion is noted in the preview and in the PDF', async () => {
    const library = await seedTestLibrary({
      mutations: [buildExpense(), buildExpense({ category: 'salary' })],
    });
    const app = await renderApp('/expenses', { library });
    const renderPdf = jest.spyOn(app.services.pdf, 'renderPdf');
    await pressControl(/Salary/);
    await app.goOffline();
    await pressControl('Delete expense');
    await pressControl('Delete');

    act(() => router.push('/reports?kind=expenses'));
    await pressControl('Share as PDF');

    expect(screen.getByText(UNSYNCED_NOTICE)).toBeOnTheScreen();
    await waitFor(() =>
      expect(renderPdf).toHaveBeenCalledWith(expect.stringContaining(UNSYNCED_NOTICE)),
    );
  });

  test('progress is shown while the PDF is printed', async () => {
    const app = await renderApp('/reports', { library: await seedPaidStudent() });
    jest.spyOn(app.services.pdf, 'renderPdf').mockReturnValue(new Promise(() => {}));

    await pressControl('Share as PDF');

    expect(await screen.findByText('Making the PDF')).toBeOnTheScreen();
  });

  test('switching the library returns to the same report', async () => {
    const library = await seedTestLibrary();
    const { server, owner } = library;
    const mutations = [buildExpense({ date: '2026-11-05' })];
    await seedTestLibrary({ server, owner, name: 'South Hall', mutations });
    await renderApp('/libraries', { library });
    await screen.findByText('South Hall');
    act(() => router.push('/reports?kind=expenses&period=2026-11-01_2026-11-30'));

    await pressControl('Change library');
    await pressControl('South Hall', 'radio');

    expect(await screen.findByLabelText('Spent: ₹1,000')).toBeOnTheScreen();
  });
});

describe('Net profit', () => {
  test('the chart selects the chosen month', async () => {
    const library = await seedTestLibrary();
    await library.admitStudent({
      startDate: '2026-12-12',
      paidPaise: 800_00,
      paidOn: '2026-12-12',
    });
    await renderApp('/profit', { library });

    await pressControl('Change period');
    await pressControl('December 2026', 'radio');

    expect(await screen.findByTestId('trend-values')).toHaveTextContent(/Income₹800/);
  });

  test('the planning panel shows the month so far and the next 30 days', async () => {
    const library = await seedTestLibrary();
    // Two periods end on 3 January, and one of them is renewed. The library has five seats.
    const { studentId } = await library.admitStudent({ startDate: '2026-12-05' });
    await library.renewMembership(studentId, { startDate: '2027-01-04' });
    await library.admitStudent({ seatLabel: 'S2', startDate: '2026-12-05' });
    await library.admitStudent({ seatLabel: 'S3', startDate: '2027-01-10' });

    await renderApp('/profit', { library });

    const expectedRows = [
      ['Planning', 'January 2027'],
      ['New admissions', '1'],
      ['Students who left', '0'],
      ['Renewed', '50% · 1 of 2'],
      ['Seats today', 'Full day', '40% full'],
      ['Next 30 days', 'Renewals to expect', '2'],
      ['If all renew', '₹1,600'],
    ];
    expect(await screen.findByTestId('planning')).toHaveTextContent(expectedRows.flat().join(''));
  });

  async function renderChart() {
    const library = await seedTestLibrary({ mutations: [buildExpense({ date: '2026-11-05' })] });
    await renderApp('/profit', { library });
    return screen.findByRole('img', { name: /^August 2026/ });
  }

  test('the chart has every month as text', async () => {
    expect(await renderChart()).toHaveAccessibleName(
      /November 2026: Income ₹0, Expense ₹1,000, Loss ₹1,000/,
    );
  });

  test('a tap on a month of the chart shows its values', async () => {
    const chart = await renderChart();
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 175 } });

    expect(screen.getByTestId('trend-values')).toHaveTextContent('Income₹0Expense₹1,000Loss₹1,000');
  });
});

describe('Daily cash', () => {
  test('the previous day has its own cash balance', async () => {
    const library = await seedPaidStudent();
    await library.admitStudent({ seatLabel: 'S2', paidPaise: 300_00, paidOn: '2027-01-09' });
    await renderApp('/cash-summary', { library });

    await pressControl('Previous day');

    expect(screen.getByLabelText('Cash to expect: ₹300')).toBeOnTheScreen();
  });
});
