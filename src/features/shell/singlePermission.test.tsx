import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildExpense } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { PERMISSIONS } from '../../domain';

/** Each route with the permissions that open it. The owner's routes list none. */
function listRoutes({ studentId, membershipId, invoiceId }) {
  return Object.entries({
    '/students': ['students'],
    '/student/new': ['students'],
    [`/student/${studentId}`]: ['students', 'fees', 'seats'],
    [`/student/${studentId}/edit`]: ['students'],
    [`/student/${studentId}/renew`]: ['students'],
    [`/student/${studentId}/rejoin`]: ['students'],
    [`/membership/${membershipId}`]: ['students'],
    '/follow-up': ['students', 'fees'],
    '/seats': ['seats'],
    '/fees': ['fees'],
    [`/invoice/${invoiceId}/edit`]: ['fees'],
    [`/invoice/${invoiceId}/receipt`]: ['fees'],
    '/expenses': ['expenses'],
    '/expense': ['expenses'],
    '/profit': ['finance_view'],
    '/cash-summary': ['finance_view'],
    '/reports': ['reports'],
    '/import-export': ['reports'],
    '/plans': ['plans'],
    '/templates': ['templates'],
    '/template': ['templates'],
    '/import': [],
    '/managers': [],
    '/activity': [],
    '/library-profile': [],
    '/more': PERMISSIONS,
    '/': PERMISSIONS,
  });
}

/** ₹510 is paid, ₹290 is due and ₹170 is spent. ₹0 would be a figure without its records. */
const FORBIDDEN_TEXTS = {
  students: /₹/,
  seats: /₹/,
  reports: /₹/,
  fees: /₹(170|340)/,
  expenses: /Asha|₹(510|290|340|0)/,
  finance_view: /₹290/,
  plans: /Asha|₹(510|290|170|340|0)/,
  templates: /Asha|₹(510|290|170|340|0)/,
};

test.each(PERMISSIONS)('%s alone opens only its routes and figures', async (permission) => {
  const library = await seedTestLibrary({ mutations: [buildExpense({ amountPaise: 170_00 })] });
  const ids = await library.admitStudent({
    name: 'Asha',
    paidPaise: 510_00,
    endDate: '2027-01-12',
  });
  await renderApp('/', { library, permissions: [permission] });
  await screen.findByText(/All changes synced/);

  for (const [href, permissions] of listRoutes(ids)) {
    await act(async () => router.navigate(href));

    expect({
      href,
      isOpen: screen.queryByText('You do not have access') === null,
      hasLeak: screen.queryAllByText(FORBIDDEN_TEXTS[permission]).length > 0,
    }).toEqual({ href, isOpen: permissions.includes(permission), hasLeak: false });
    await act(async () => router.dismissTo('/'));
  }
});
