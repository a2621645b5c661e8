import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp, seedTestLibrary } from '../../test/support/renderApp';
import { fillField, pressControl, waitForRecord } from '../../test/support/screenActions';

let library;
let ids;
let addEventListener;

beforeEach(async () => {
  library = await seedTestLibrary();
  ids = await library.admitStudent({ name: 'Asha', paidPaise: 500_00 });
  addEventListener = jest.spyOn(AppState, 'addEventListener');
  addEventListener.mockClear();
});

async function resumeAppNextDay() {
  library.server.clock.setNowMs(new Date('2027-01-11T07:00').getTime());
  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
}

describe('in a form that was left open overnight', () => {
  test('a payment is dated the new day', async () => {
    await renderApp('/fees', { library });
    await pressControl(/^Collect, Asha/);
    await resumeAppNextDay();

    await pressControl('Record ₹300 in cash');

    await waitForRecord(library, 'payments', { amountPaise: 300_00, paidOn: '2027-01-11' });
  });

  test('a payment keeps an earlier date that the user chose', async () => {
    const { services } = await renderApp('/fees', { library });
    await pressControl(/^Collect, Asha/);
    services.datePicker.nextDate = '2027-01-08';
    await pressControl(/^Paid on/);
    await resumeAppNextDay();

    await pressControl('Record ₹300 in cash');

    await waitForRecord(library, 'payments', { amountPaise: 300_00, paidOn: '2027-01-08' });
  });

  test('a refund is dated the new day', async () => {
    await renderApp(`/invoice/${ids.invoiceId}/edit`, { library });
    await pressControl('Refund');
    await fillField('Amount', '100');
    await resumeAppNextDay();

    await pressControl('Refund ₹100 in cash');

    await waitForRecord(library, 'payments', { kind: 'refund', paidOn: '2027-01-11' });
  });

  test('an expense is dated the new day', async () => {
    await renderApp('/expense', { library });
    await fillField('Amount', '100');
    await pressControl('Rent', 'radio');
    await resumeAppNextDay();

    await pressControl('Save expense');

    await waitForRecord(library, 'expenses', { date: '2027-01-11' });
  });

  test('an admission starts on the new day', async () => {
    await renderApp('/student/new', { library });
    await fillField('Name', 'Bimal');
    await fillField('Mobile', '9123400002');
    await resumeAppNextDay();

    await pressControl('Save student');

    await waitForRecord(library, 'memberships', { startDate: '2027-01-11', endDate: '2027-02-09' });
  });

  test('an edited membership keeps its start date', async () => {
    await renderApp(`/membership/${ids.membershipId}`, { library });
    await screen.findByText('Edit membership');
    await resumeAppNextDay();
    await fillField('Amount', '900');

    await pressControl('Save changes');

    await waitForRecord(library, 'invoices', { amountPaise: 900_00, startDate: '2027-01-10' });
  });
});
