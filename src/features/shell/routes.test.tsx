import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { loadDemo } from '../../../dev/demo/loadDemo';
import { createTestServer, renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { SeededLibrary } from '../../../test/support/seedLibrary';
import { PERMISSIONS } from '../../domain';

/** Each row has a route and text that only its loaded screen shows. */
const SIGNED_OUT_ROUTES = [
  ['/sign-in', 'Forgot password?'],
  ['/sign-up', 'I own a library'],
  ['/reset-password', 'Send reset link'],
  ['/+not-found', 'Page not found'],
];

const MEMBER_ROUTES = [
  ['/', 'Seats today'],
  ['/more', 'North Hall · Owner'],
  ['/customise-home', 'Taken and free in each shift'],
  ['/libraries', 'Station Road Reading Room'],
  ['/create-library', 'Create library'],
  ['/settings', 'Same as phone'],
  ['/notices', 'Maintenance on Sunday night'],
  ['/sync', 'Everything is saved'],
];

/** These rows end with the permissions that each open the route. With none, only the owner can. */
const RESTRICTED_ROUTES = [
  ['/students', /^Expiring soon \d+$/, ['students']],
  ['/seats', 'All 60', ['seats']],
  ['/room', 'Save room', ['seats']],
  ['/attendance', 'Save attendance', ['seats']],
  ['/fees', 'Total paid', ['fees']],
  ['/follow-up', 'Ending today', ['students', 'fees']],
  ['/lockers', /^(Given out|No lockers yet)$/, ['students', 'seats']],
  ['/enquiries', 'Add enquiry', ['students']],
  ['/photos', 'Restore photos', ['students']],
  ['/student/new', 'Save student', ['students']],
  ['/student/[studentId]', 'History', ['students', 'fees', 'seats']],
  ['/student/[studentId]/edit', 'Save changes', ['students']],
  ['/student/[studentId]/renew', 'Save unpaid', ['students']],
  ['/student/[studentId]/rejoin', /^Save rejoin|has not left$/, ['students']],
  ['/membership/[membershipId]', 'Save changes', ['students']],
  ['/invoice/[invoiceId]/receipt', 'Plan and seat', ['fees']],
  ['/invoice/[invoiceId]/edit', 'Save invoice', ['fees']],
  ['/payment/[paymentId]/receipt', 'Received', ['fees']],
  ['/deposits', 'Advance held', ['fees', 'finance_view']],
  ['/student/[studentId]/held-money', 'Take money', ['fees']],
  ['/expenses', 'Spent in January 2027', ['expenses']],
  ['/expense', 'Save expense', ['expenses']],
  ['/profit', 'Collections', ['finance_view']],
  ['/cash-summary', 'Fees, all modes', ['finance_view']],
  ['/close-day', 'Should be in the drawer', ['fees', 'expenses']],
  ['/closings', /handed over$/, ['fees', 'expenses', 'finance_view']],
  ['/closing/[closingId]', 'This closing is not here', ['fees', 'expenses', 'finance_view']],
  ['/monthly-bills', 'Add a monthly bill', ['expenses']],
  ['/monthly-bill', 'Save bill', ['expenses']],
  ['/reports', 'Share as PDF', ['reports']],
  ['/import-export', 'Export workbook', ['reports']],
  ['/plans', 'Quarterly', ['plans']],
  ['/templates', 'फ़ीस बकाया', ['templates']],
  ['/template', 'Save template', ['templates']],
  ['/import', /^Choose .*file/i, []],
  ['/managers', /cashier@example.com/, []],
  ['/activity', /No\. \d+/, []],
  ['/review', 'Staff changes to your income', []],
  ['/closure', 'To extend', []],
  ['/library-profile', 'Fees and reminders', []],
];

function listRoutePaths() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) =>
      `/${filePath}`.replaceAll('\\', '/').replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''),
    )
    .map((routePath) => routePath || '/');
}

function buildUrl(routePath, recordIds) {
  return routePath.replace(/\[(\w+)\]/, (_segment, parameterName) => recordIds[parameterName]);
}

/** A browser draws these, and a phone does not. */
function listStringsOutsideText(node) {
  return (node.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return listStringsOutsideText(child);
    return node.type === 'Text' ? [] : [child];
  });
}

async function expectRouteContent(url, expectedText) {
  await act(async () => router.navigate(url));
  await screen.findAllByText(expectedText);
  expect(listStringsOutsideText({ children: [screen.toJSON()].flat() })).toEqual([]);
  await act(async () => router.canDismiss() && router.dismissAll());
}

test('the tables list every route in app/', () => {
  const testedPaths = [...SIGNED_OUT_ROUTES, ...MEMBER_ROUTES, ...RESTRICTED_ROUTES].map(
    ([routePath]) => routePath,
  );

  expect(testedPaths.sort()).toEqual(listRoutePaths().sort());
});

test.each(SIGNED_OUT_ROUTES)('%s renders when signed out', async (routePath, expectedText) => {
  await renderApp(routePath);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

// The routes share one mount, because each mount downloads the whole library.
test('every signed-in route renders the demo library for its owner', async () => {
  const server = createTestServer();
  const { accounts, libraryIds } = await loadDemo(server);
  const library = new SeededLibrary(server, accounts.owner, libraryIds.northHall);
  const {
    id: invoiceId,
    studentId,
    membershipId,
  } = (await library.listRecords('invoices')).find(({ issuedOn }) => issuedOn === library.today);
  const { id: paymentId } = (await library.listRecords('payments')).find(
    ({ kind, voidReason }) => kind === 'payment' && voidReason === null,
  );
  const app = await renderApp('/', { library });

  for (const [routePath, expectedText] of [...MEMBER_ROUTES, ...RESTRICTED_ROUTES]) {
    const url = buildUrl(routePath, { invoiceId, studentId, membershipId, paymentId });
    await expectRouteContent(url, expectedText);
  }

  expect(app.services.reportedErrors).toEqual([]);
});

test.each(RESTRICTED_ROUTES)(
  'a link to %s explains that a manager with only the other permissions has no access',
  async (routePath, contentText, openingPermissions) => {
    const library = await seedTestLibrary();
    const recordIds = await library.admitStudent({ paidPaise: 80_000 });
    const permissions = PERMISSIONS.filter(
      (permission) => !openingPermissions.includes(permission),
    );

    await renderApp(buildUrl(routePath, recordIds), { library, permissions });

    expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
    expect(screen.queryByText(contentText)).toBeNull();
  },
);
