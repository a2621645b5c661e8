import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and lets its handler settle. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Waits for the field and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
