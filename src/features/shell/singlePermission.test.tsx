import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildExpense } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { PERMISSIONS } from '../../domain';

function listRoutesByPermission({ studentId, membershipId }) {
  const studentHref = `/student/${studentId}`;
  const formHrefs = ['/student/new', `${studentHref}/renew`, `/membership/${membershipId}`];
  return {
    students: ['/students?status=expiring', studentHref, '/follow-up', ...formHrefs],
    seats: ['/seats', studentHref],
    reports: ['/reports?kind=fees', '/import-export'],
    fees: ['/fees', studentHref],
    expenses: ['/expenses'],
    finance_view: ['/profit', '/cash-summary'],
    plans: ['/plans'],
    templates: ['/templates'],
  };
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

test.each(PERMISSIONS)('a manager with only %s sees no other figure', async (permission) => {
  const library = await seedTestLibrary({ mutations: [buildExpense({ amountPaise: 170_00 })] });
  const ids = await library.admitStudent({
    name: 'Asha',
    paidPaise: 510_00,
    endDate: '2027-01-12',
  });
  await renderApp('/', { library, permissions: [permission] });
  await act(async () => router.navigate('/more'));
  await screen.findByText(/All changes synced/);

  for (const href of ['/', '/more', ...listRoutesByPermission(ids)[permission]]) {
    await act(async () => router.navigate(href));

    expect(screen.queryByText('You do not have access')).toBeNull();
    expect(screen.queryAllByText(FORBIDDEN_TEXTS[permission])).toEqual([]);
  }
});
