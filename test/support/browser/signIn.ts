import { expect, type Page } from '@playwright/test';

import type { SeededLibrary } from '../seedLibrary';

export interface Login {
  email: string;
  password: string;
}

/** Waits until the rendered screen shows no skeleton and no download progress. */
async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Downloading)/ })).toHaveCount(0);
}

/** Opens the app and signs in, which leads to the Library Picker. */
export async function signIn(page: Page, { email, password }: Login): Promise<void> {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const signInButton = page.getByRole('button', { name: 'Sign in', exact: true });
  await signInButton.click();
  await expect(signInButton).toBeHidden();
}

/** Signs in and opens `libraryName` on Home. */
export async function signInToLibrary(
  page: Page,
  login: Login,
  libraryName: string,
): Promise<void> {
  await signIn(page, login);
  await page.getByRole('button', { name: libraryName }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await waitUntilLoaded(page);
}

/** Signs in, as the owner unless `login` is given, and opens `library` on Home. */
export async function openLibrary(
  page: Page,
  library: SeededLibrary,
  login: Login = library.owner,
): Promise<void> {
  const { name } = (await library.fetchLibrary())!;
  await signInToLibrary(page, login, name);
}
