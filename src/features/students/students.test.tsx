import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDeparture, buildPayment } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl, waitForRecord } from '../../../test/support/screenActions';
import * as statusText from './studentStatusText';

async function seedStudent(admission = {}) {
  const library = await seedTestLibrary();
  const ids = await library.admitStudent({
    name: 'Asha',
    mobile: '9123400001',
    paidPaise: 500_00,
    ...admission,
  });
  return { library, ...ids, detailUrl: `/student/${ids.studentId}` };
}

afterEach(() => jest.restoreAllMocks());

describe('Students', () => {
  test('a search opens the tab that has its only match', async () => {
    const { library } = await seedStudent({ startDate: '2026-12-01' });
    await renderApp('/students', { library });
    await fillField('Search', '+91 91234');
    expect(await screen.findByText('Ended 30 Dec 2026')).toBeOnTheScreen();
  });

  test('a tab that the user chooses during a search offers the matches in another', async () => {
    const { library } = await seedStudent({ startDate: '2026-12-01' });
    await renderApp('/students', { library });
    await userEvent.paste(await screen.findByLabelText('Search'), 'asha');
    await pressControl('Active 0', 'tab');
    await pressControl('1 match in Expired');
    expect(screen.getByText('Ended 30 Dec 2026')).toBeOnTheScreen();
  });

  test('a link to a tab applies again after the user has changed tabs', async () => {
    const { library } = await seedStudent({ startDate: '2026-12-01' });
    await renderApp('/students?status=expired', { library });
    await pressControl('Left 0', 'tab');
    await pressControl('Home', 'tab');
    await pressControl(/Expired/);
    expect(await screen.findByRole('tab', { name: 'Expired 1' })).toBeSelected();
  });

  test('a payment renders its own row again and no other', async () => {
    const { library, studentId, invoiceId } = await seedStudent();
    await library.admitStudent({ name: 'Bala', seatLabel: 'S2' });
    // Each render of a row describes its end date.
    const renderSpy = jest.spyOn(statusText, 'describeEndDate');
    await renderApp('/students', { library });
    await screen.findByText('₹300 due');
    renderSpy.mockClear();

    await library.runMutations([buildPayment({ studentId, invoiceId, amountPaise: 100_00 })]);
    await screen.findByText('₹200 due');
    expect(renderSpy.mock.calls.map(([{ student }]) => student.name)).toEqual(['Asha']);
  });
});

describe('Student Detail', () => {
  test('Mark left can waive the dues', async () => {
    const { library, detailUrl } = await seedStudent();
    await renderApp(detailUrl, { library });
    await pressControl('More actions');
    await pressControl(/^Mark left/);
    await pressControl(/^Waive ₹300/, 'radio');
    await pressControl('Mark left and waive ₹300');
    expect(await screen.findByRole('button', { name: 'Rejoin' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Due: ₹0')).toBeOnTheScreen();
  });

  test('Waive opens its sheet for the whole due', async () => {
    const { library, detailUrl } = await seedStudent();
    await renderApp(detailUrl, { library });
    await pressControl('Waive ₹300');
    expect(await screen.findByDisplayValue('300')).toBeOnTheScreen();
  });

  test('Mark left cancels a prepaid renewal by default, and refunds it', async () => {
    const { library, studentId, detailUrl } = await seedStudent();
    await library.renewMembership(studentId, { paidPaise: 800_00, mode: 'upi' });
    await renderApp(detailUrl, { library });
    await pressControl('More actions');
    await pressControl(/^Mark left/);
    await pressControl('Mark left and refund ₹800 by UPI');
    await waitForRecord(library, 'payments', { kind: 'refund', amountPaise: 800_00, mode: 'upi' });
  });

  test('the middle one of two renewals can be cancelled', async () => {
    const { library, studentId, detailUrl } = await seedStudent();
    const { invoiceId } = await library.renewMembership(studentId, { paidPaise: 800_00 });
    await library.renewMembership(studentId, { startDate: '2027-03-11' });
    await renderApp(detailUrl, { library });
    await pressControl('Cancel the renewal for 9 Feb – 10 Mar');
    await pressControl(/^Void ₹800/, 'radio');
    await pressControl('Cancel and void ₹800');
    await waitForRecord(library, 'invoices', {
      id: invoiceId,
      cancelledOn: '2027-01-10',
      paidPaise: 0,
    });
  });

  test('deleting a student with payments offers Mark left, which keeps the dues', async () => {
    const { library, detailUrl } = await seedStudent();
    await renderApp(detailUrl, { library });
    await pressControl('More actions');
    await pressControl(/^Delete student/);
    await pressControl('Mark left');
    await screen.findByText('Mark Asha as left?');
    await pressControl('Mark left');
    expect(await screen.findByRole('button', { name: 'Rejoin' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Due: ₹300')).toBeOnTheScreen();
  });

  test('a student without payments is deleted after a confirmation', async () => {
    const { library, detailUrl } = await seedStudent({ paidPaise: 0 });
    await renderApp(detailUrl, { library });
    await pressControl('More actions');
    await pressControl(/^Delete student/);
    await pressControl('Delete');
    await waitFor(async () => expect(await library.listRecords('students')).toEqual([]));
  });

  test('erasing a left student keeps the amounts', async () => {
    const { library, studentId, detailUrl } = await seedStudent();
    await library.runMutations([buildDeparture(studentId)]);
    await renderApp(detailUrl, { library });
    await pressControl('More actions');
    await pressControl(/^Erase personal details/);
    await pressControl('Erase');
    expect(await screen.findByText('Former student')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paid: ₹500')).toBeOnTheScreen();
  });

  test('a member with only seats sees no amount and no edit action', async () => {
    const { library, detailUrl } = await seedStudent();
    await renderApp(detailUrl, { library, permissions: ['seats'] });
    await screen.findByText('Asha');
    expect(screen.queryByText(/₹/)).toBeNull();
    expect(screen.queryByRole('button', { name: /Edit|More actions|Renew|Collect/ })).toBeNull();
  });
});

describe('calls and messages', () => {
  test('Call dials the only number at once', async () => {
    const { library } = await seedStudent();
    const { services } = await renderApp('/students', { library });
    await pressControl('Call Asha');
    expect(services.links.openedUrls).toEqual(['tel:+919123400001']);
  });

  test('Call offers the alternate number', async () => {
    const { library } = await seedStudent({ altMobile: '9123400002' });
    const { services } = await renderApp('/students', { library });
    await pressControl('Call Asha');
    await pressControl(/91234 00002/);
    expect(services.links.openedUrls).toEqual(['tel:+919123400002']);
  });

  test('a single reminder opens WhatsApp and is recorded', async () => {
    const { library, detailUrl } = await seedStudent();
    const { services } = await renderApp(detailUrl, { library });
    await pressControl('WhatsApp');
    await pressControl(/Hello Asha, ₹300 of your fee/);
    expect(services.links.openedUrls).toEqual([
      expect.stringContaining(
        'whatsapp://send?phone=919123400001&text=Hello%20Asha%2C%20%E2%82%B9300',
      ),
    ]);
    expect(await screen.findAllByText(/^Reminder opened by .+ · Today, 10:00 am$/)).not.toEqual([]);
  });

  test('without WhatsApp, the chat can open in the browser', async () => {
    const { library, detailUrl } = await seedStudent();
    const { services } = await renderApp(detailUrl, { library });
    services.links.unhandledSchemes = ['whatsapp'];
    await pressControl('WhatsApp');
    await pressControl('Write my own message');
    await screen.findByText('WhatsApp not installed');
    await pressControl('Open in browser');
    expect(services.links.openedUrls).toEqual(['https://wa.me/919123400001']);
  });
});

describe('Templates', () => {
  test('a template written with a placeholder chip is previewed and saved', async () => {
    await renderApp('/templates', { library: await seedTestLibrary() });
    await pressControl('Add template');
    await fillField('Title', 'Holiday');
    await userEvent.paste(screen.getByLabelText('Message'), 'Closed today: ');
    await pressControl('Insert Library');
    expect(screen.getByText('Closed today: North Hall')).toBeOnTheScreen();
    await pressControl('Save template');
    expect(
      await screen.findByRole('button', { name: 'Closed today: {library}' }),
    ).toBeOnTheScreen();
  });

  test('an unknown placeholder is flagged and not saved', async () => {
    await renderApp('/template', { library: await seedTestLibrary() });
    await fillField('Title', 'Holiday');
    await userEvent.paste(screen.getByLabelText('Message'), 'Hello {nme}');
    await pressControl('Save template');
    expect(screen.getByText(/cannot fill in \{nme\}/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/template');
  });

  test('a template is deleted after a confirmation', async () => {
    await renderApp('/templates', { library: await seedTestLibrary() });
    await pressControl('भुगतान मिला');
    await pressControl('Delete template');
    await pressControl('Delete');
    expect(await screen.findByText('9 messages ready for WhatsApp')).toBeOnTheScreen();
  });
});
