import { act, screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/screenActions';

const NOTICE_PATTERN = /^Some changes are only on this phone/;

async function renderStudentOffline() {
  const library = await seedTestLibrary();
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  const app = await renderApp(`/student/${studentId}`, { library });
  await screen.findByRole('button', { name: /^Collect/ });
  await app.goOffline();
  return app;
}

async function expireSession({ services }) {
  await act(async () => services.auth.setSession(null));
  await screen.findByRole('button', { name: 'Sign in' });
}

async function expireSessionAfterPayment() {
  const app = await renderStudentOffline();
  await pressControl(/^Collect/);
  await pressControl(/^Record ₹800/);
  await expireSession(app);
  return app;
}

test('Sign in says that changes wait on this phone', async () => {
  await expireSessionAfterPayment();

  expect(await screen.findByText(NOTICE_PATTERN)).toBeVisible();
});

test('the next person to open the app sees the notice, and no detail of the changes', async () => {
  const app = await expireSessionAfterPayment();

  await app.restartApp('/');

  expect(await screen.findByText(NOTICE_PATTERN)).toBeVisible();
  expect(screen.queryByText(/Asha|₹|North Hall|@example/)).toBeNull();
});

test('Sign in says nothing when every change is synced', async () => {
  await expireSession(await renderStudentOffline());

  expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
});
