import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenList } from './ScreenList';

const measureLayout = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function renderShortList() {
  const handleEndReached = jest.fn();
  render(
    <ScreenList
      data={['Asha', 'Ravi']}
      renderItem={({ item }) => <Text>{item}</Text>}
      onEndReached={handleEndReached}
    />,
  );
  act(() => jest.runOnlyPendingTimers());
  return handleEndReached;
}

test('a list that shows its last row requests the next page', () => {
  expect(renderShortList()).toHaveBeenCalledTimes(1);
});

test('a hidden list, which measures 0, requests no page', () => {
  const emptyLayout = { x: 0, y: 0, width: 0, height: 0 };
  jest.spyOn(measureLayout, 'measureParentSize').mockReturnValue(emptyLayout);
  jest.spyOn(measureLayout, 'measureItemLayout').mockReturnValue(emptyLayout);

  expect(renderShortList()).not.toHaveBeenCalled();
});

test('a late layout event of a removed row is ignored', () => {
  const renderItem = ({ item }) => <Text>{item}</Text>;
  render(<ScreenList data={['Asha', 'Ravi']} renderItem={renderItem} />);
  const layoutViews = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  const { onLayout } = layoutViews.at(-1).props;

  screen.rerender(<ScreenList data={['Asha']} renderItem={renderItem} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
