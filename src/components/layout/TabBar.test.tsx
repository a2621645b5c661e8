import { fireEvent, render, screen } from '@testing-library/react-native';
import { BottomTabBarHeightCallbackContext } from 'expo-router/js-tabs';

import { TabBar } from './TabBar';

test('the navigator learns the measured height, which footers need above the keyboard', () => {
  const setTabBarHeight = jest.fn();
  render(
    <BottomTabBarHeightCallbackContext value={setTabBarHeight}>
      <TabBar items={[]} />
    </BottomTabBarHeightCallbackContext>,
  );

  fireEvent(screen.getByTestId('tab-bar'), 'layout', { nativeEvent: { layout: { height: 94 } } });

  expect(setTabBarHeight).toHaveBeenCalledWith(94);
});
