import { closeSheet, expect, openLibrary, pressButton, test } from '../support/browser';
import { buildShift } from '../support/mutationBuilders';

test('plans and shifts', async ({ demoPage: page, captureScreen }) => {
  await page.goto('/plans');
  const menuButtons = page.getByRole('button', { name: /^Options for/ });
  await expect(menuButtons.first()).toBeVisible();
  await captureScreen(page, 'plans');

  await menuButtons.last().scrollIntoViewIfNeeded();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'plans-shifts');

  await menuButtons.first().click();
  await captureScreen(page, 'plans-menu');
});

test('the first plan', async ({ page, seedLibrary, captureScreen }) => {
  await openLibrary(page, await seedLibrary({ plan: null }));
  await page.goto('/plans');
  await expect(page.getByText('No plans yet')).toBeVisible();
  await captureScreen(page, 'plans-empty');

  await page.getByRole('button', { name: 'Add plan' }).click();
  await captureScreen(page, 'plans-form', { includeNarrow: true });

  const planSheet = page.getByRole('dialog', { name: 'Add plan' });
  await planSheet.getByRole('radio', { name: 'By shift' }).click();
  await planSheet.getByRole('button', { name: /^Add Morning/ }).click();
  await planSheet.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByText('Enter a fee for at least one shift.')).toBeVisible();
  await captureScreen(page, 'plans-form-shifts');

  await planSheet.getByRole('button', { name: 'Other shift' }).click();
  await captureScreen(page, 'plans-shift-form', { includeNarrow: true });
});

test('editing and deleting', async ({ page, seedLibrary, captureScreen }) => {
  await openLibrary(page, await seedLibrary({ mutations: [buildShift({ name: 'Morning' })] }));
  await page.goto('/plans');

  await pressButton(page, 'Options for Morning');
  await pressButton(page, 'Edit shift');
  await captureScreen(page, 'plans-shift-edit');
  await closeSheet(page);

  await pressButton(page, 'Options for Monthly');
  await pressButton(page, 'Edit plan');
  await page.getByRole('textbox', { name: 'Fee', exact: true }).fill('950');
  await captureScreen(page, 'plans-edit');
  await page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 10, y: 10 } });
  await captureScreen(page, 'discard-changes', { includeNarrow: true });
  await pressButton(page, 'Discard');

  await pressButton(page, 'Options for Monthly');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'plans-delete');
});
