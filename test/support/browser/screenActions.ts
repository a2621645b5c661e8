import { expect, type Page } from '@playwright/test';

/** A string matches the whole name. Of several matches, the first is pressed. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function fillStudent(page: Page, name: string, mobile: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Mobile', exact: true }).fill(mobile);
}

/** Opens the admission form from Home, and fills its two required fields. */
export async function startAdmission(page: Page, name: string, mobile: string): Promise<void> {
  await pressButton(page, 'Add Student');
  await fillStudent(page, name, mobile);
}

/** Admits a student from Home, who pays ₹500 in cash. */
export async function admitFromHome(page: Page, name: string, mobile: string): Promise<void> {
  await startAdmission(page, name, mobile);
  await page.getByRole('textbox', { name: 'Paid now' }).fill('500');
  await pressButton(page, 'Save student');
  await expect(page.getByRole('button', { name: 'Save student' })).toBeHidden();
}

/** Returns a function that reads how many taps the page has received since this call. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
