import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DoubleTapShield } from './DoubleTapShield';
import { Pressable } from './Pressable';

beforeEach(() => jest.useFakeTimers());

function renderControls({ isRepeatable = false } = {}) {
  const handlePress = jest.fn();
  render(
    <>
      <Pressable aria-label="Collect" isRepeatable={isRepeatable} onPress={handlePress} />
      <Pressable aria-label="Record" onPress={handlePress} />
      <DoubleTapShield />
    </>,
  );
  return handlePress;
}

function tapControl(name: string, pageY: number) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 100, pageY } });
}

test('the second tap of a double tap presses no other control', () => {
  const handlePress = renderControls();
  tapControl('Collect', 700);
  tapControl('Record', 710);
  expect(handlePress).toHaveBeenCalledTimes(1);
});

test('a tap at the same position is accepted after 500 ms', () => {
  const handlePress = renderControls();
  tapControl('Collect', 700);
  act(() => jest.advanceTimersByTime(500));
  tapControl('Record', 700);
  expect(handlePress).toHaveBeenCalledTimes(2);
});

test('a tap at another position is accepted at once', () => {
  const handlePress = renderControls();
  tapControl('Collect', 700);
  tapControl('Record', 652);
  expect(handlePress).toHaveBeenCalledTimes(2);
});

test('a repeatable control accepts both taps of a double tap', () => {
  const handlePress = renderControls({ isRepeatable: true });
  tapControl('Collect', 700);
  tapControl('Collect', 700);
  expect(handlePress).toHaveBeenCalledTimes(2);
});
