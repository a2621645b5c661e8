import { runCallable } from '../../dev/serverCalls';
import { expect, openLibrary, signIn, startAdmission, test } from '../support/browser';

test('a manager is invited, verifies, works, gets a permission and is revoked', async ({
  ownerPage,
  library,
  openSecondPhone,
}) => {
  const manager = await library.server.createAccount({
    displayName: 'Imran Khan',
    isEmailVerified: false,
  });
  const managerPage = await openSecondPhone();

  await test.step('invite', async () => {
    await ownerPage.goto('/managers');
    await ownerPage.getByRole('button', { name: 'Invite a manager' }).click();
    await ownerPage
      .getByRole('textbox', { name: 'Email' })
      .fill(` ${manager.email.toUpperCase()} `);
    await ownerPage.getByRole('textbox', { name: 'Name' }).fill('Imran Khan');
    await ownerPage.getByRole('switch', { name: /^Fees/ }).click();
    await ownerPage.getByRole('button', { name: 'Invite', exact: true }).click();
    await expect(ownerPage.getByText('Not joined yet')).toBeVisible();
  });

  await test.step('verify', async () => {
    await signIn(managerPage, manager);
    await managerPage.getByRole('button', { name: 'I’ve verified' }).click();
    await expect(managerPage.getByText('Not verified yet')).toBeVisible();
    await library.server.verifyEmail(manager.email);
    await managerPage.getByRole('button', { name: 'I’ve verified' }).click();
    await managerPage.getByRole('button', { name: 'Accept the invitation to North Hall' }).click();
  });

  await test.step('work', async () => {
    await startAdmission(managerPage, 'Anjali Mishra', '9812340567');
    await managerPage.getByRole('button', { name: 'Save student' }).click();
    await expect.poll(() => library.listRecords('students')).toHaveLength(1);
    await expect(managerPage.getByText('₹')).toHaveCount(0);
    await ownerPage.goto('/activity');
    await expect(
      ownerPage.getByRole('button', { name: /Admitted Anjali Mishra.*Imran Khan/ }),
    ).toBeVisible();
  });

  await test.step('change a permission', async () => {
    await ownerPage.goto('/managers');
    await ownerPage.getByRole('button', { name: 'Imran Khan' }).click();
    await ownerPage.getByRole('switch', { name: /^Fees/ }).click();
    await ownerPage.getByRole('button', { name: 'Save' }).click();
    await expect(managerPage.getByRole('button', { name: 'Collect ₹800' })).toBeVisible();
  });

  await test.step('revoke', async () => {
    await ownerPage.getByRole('button', { name: 'Imran Khan' }).click();
    await ownerPage.getByRole('button', { name: 'Revoke', exact: true }).click();
    await ownerPage.getByRole('button', { name: 'Revoke access' }).click();
    await expect(managerPage.getByText('You no longer have access to North Hall.')).toBeVisible();
    await expect(managerPage.getByText('Anjali Mishra')).toHaveCount(0);
  });
});

test("a deleted library closes on a manager's phone", async ({ page, library }) => {
  await openLibrary(page, library, await library.addManager(['students']));
  await expect(page.getByText('Seats today')).toBeVisible();

  const request = { libraryId: library.libraryId, confirmedName: 'North Hall' };
  await runCallable(library.server, library.owner, 'deleteLibrary', request);

  await expect(page.getByText('North Hall was deleted by its owner.')).toBeVisible();
});
