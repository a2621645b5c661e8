import { act, renderHook } from '@testing-library/react-native';

import { useListPaging } from './useListPaging';

function renderPaging(totalCount: number) {
  const hook = renderHook((resetKey: string) => useListPaging(totalCount, resetKey), {
    initialProps: 'active',
  });
  return { ...hook, reachEnd: () => act(hook.result.current.pagingProps.onEndReached) };
}

test('the end of the list adds a page while rows remain', () => {
  const { result, reachEnd } = renderPaging(150);

  reachEnd();
  reachEnd();

  expect(result.current.rowLimit).toBe(200);
});

test('a new resetKey returns to one page', () => {
  const { result, rerender, reachEnd } = renderPaging(150);
  reachEnd();

  rerender('left');

  expect(result.current.rowLimit).toBe(100);
});
