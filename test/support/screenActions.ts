import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CollectionName } from '../../src/domain';
import type { SeededLibrary } from './seedLibrary';

/** Waits until the control is enabled, presses it, and lets its handler settle. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Waits for the field and replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

/** Waits until the server holds a record with `expectedFields`. */
export function waitForRecord(
  library: SeededLibrary,
  collectionName: CollectionName,
  expectedFields: object,
): Promise<void> {
  return waitFor(async () =>
    expect(await library.listRecords(collectionName)).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}
