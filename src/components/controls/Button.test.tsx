import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

jest.unmock('./useTapDelay');

async function pressSave() {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
}

test('a second press is ignored while onPress is pending', async () => {
  const handleSave = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={handleSave} />);
  await pressSave();
  await pressSave();
  expect(handleSave).toHaveBeenCalledTimes(1);
});

test('a press is accepted again after onPress has settled', async () => {
  const handleSave = jest.fn(() => Promise.resolve());
  render(<Button label="Save" onPress={handleSave} />);
  await pressSave();
  await pressSave();
  expect(handleSave).toHaveBeenCalledTimes(2);
});

test.each([
  [499, 0],
  [500, 1],
])(
  '%d ms after a delayed button appears, a press counts %d times',
  async (elapsedMs, expectedCount) => {
    jest.useFakeTimers();
    const handleSave = jest.fn();
    render(<Button label="Save" hasTapDelay onPress={handleSave} />);
    act(() => jest.advanceTimersByTime(elapsedMs));
    await pressSave();
    expect(handleSave).toHaveBeenCalledTimes(expectedCount);
  },
);
