// What a user does with the phone itself, through the stand-ins in dev/browser/.
import { expect, type Locator, type Page } from '@playwright/test';

import type { FakeDeviceState } from '../../../dev/browser/fakeDeviceState';
import { getConfiguredPorts } from '../../../dev/localServers';

function isAppFileUrl(url: URL): boolean {
  return url.port === String(getConfiguredPorts().web);
}

/** Cuts the page off from Firebase. Like an installed app, it can still be reloaded. */
export async function goOffline(page: Page): Promise<void> {
  // A document that is served from a route has no address, so Chromium asks before letting it call
  // the emulators on loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().route(isAppFileUrl, async (route) => {
    await route.fulfill({ response: await route.fetch({ timeout: 0 }) });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unrouteAll({ behavior: 'wait' });
}

/** Taps `field`, then confirms `value` (`YYYY-MM-DD` or `HH:mm`) in the picker that opens. */
export async function pickDateOrTime(field: Locator, value: string): Promise<void> {
  await field.click();
  const picker = field.page().getByRole('dialog', { name: / picker$/ });
  await picker.locator('input').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
  await expect(picker).toBeHidden();
}

/** Taps `button`, then answers the file or photo picker that opens. */
export async function pickFile(
  button: Locator,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(file);
}

/** A reload resets this state. */
export function readDeviceState(page: Page): Promise<FakeDeviceState> {
  return page.evaluate(() => window.fakeDevice);
}

export async function setDeviceState(page: Page, state: Partial<FakeDeviceState>): Promise<void> {
  await page.evaluate((fields) => Object.assign(window.fakeDevice, fields), state);
}

/** Resolves with the oldest shared file that no earlier call has returned. */
export async function waitForSharedFile(page: Page) {
  const fileHandle = await page.waitForFunction(() => window.fakeDevice.sharedFiles.shift());
  const { fileName, fileType, base64 } = (await fileHandle.jsonValue())!;
  return { fileName, fileType, bytes: Buffer.from(base64, 'base64') };
}
