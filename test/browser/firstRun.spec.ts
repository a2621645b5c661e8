import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser';

test('acceptance 1: a new owner creates North Hall and sees 20 free seats and 0 students', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sunita Verma');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('reading-room');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Create library' }).click();
  await page.getByRole('textbox', { name: 'Library name' }).fill('North Hall');
  await page.getByRole('textbox', { name: 'Number of seats' }).fill('20');
  await page.getByRole('button', { name: 'Create library' }).click();

  await expect(page.getByRole('heading', { name: 'North Hall' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Full day: 0 taken · 20 free' })).toBeVisible();
  for (const status of ['Active', 'Expiring soon', 'Expired', 'Left']) {
    await expect(page.getByRole('button', { name: `0 ${status}` })).toBeVisible();
  }
});
