import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Pressable } from './Pressable';

function getTransform() {
  return StyleSheet.flatten(screen.getByRole('button').props.style).transform;
}

test('the animated scale is attached on the first press, and not on mount', () => {
  render(<Pressable />);
  expect(getTransform()).toBeUndefined();

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(getTransform()).toEqual([{ scale: expect.any(Number) }]);
});
