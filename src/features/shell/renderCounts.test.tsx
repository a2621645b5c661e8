import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import Svg from 'react-native-svg';

import { addLeftStudents } from '../../../test/support/addLeftStudents';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';
import { trackRenders } from '../../../test/support/trackRenders';
import { closeStudentSheets } from '../../hooks/studentSheets';
import * as scrollResetModule from '../../hooks/useScrollReset';
import * as planGeometryModule from '../../shared/floorPlan/planGeometry';
import * as scrollStepModule from '../../shared/floorPlan/useScrollStep';

afterEach(() => {
  jest.restoreAllMocks();
  act(closeStudentSheets);
});

/** Asha owes her fee of ₹800. */
async function renderLibrary(url: string) {
  const library = await seedTestLibrary();
  await library.admitStudent({ name: 'Asha' });
  return renderApp(url, { library });
}

/** A list calls `useScrollReset` once in every render. */
function spyOnListRenders(onRender = () => {}) {
  const { useScrollReset } = scrollResetModule;
  return jest
    .spyOn(scrollResetModule, 'useScrollReset')
    .mockImplementation(function useObservedScrollReset(resetKey) {
      onRender();
      return useScrollReset(resetKey);
    });
}

/** A floor plan calls `splitRows` once for each set of seats that it renders. */
function spyOnPlanRenders(onRender: () => void) {
  const { splitRows } = planGeometryModule;
  jest.spyOn(planGeometryModule, 'splitRows').mockImplementation((layout) => {
    onRender();
    return splitRows(layout);
  });
}

test.each([
  ['/students', 'Search', spyOnListRenders],
  ['/seats', 'Search seats', spyOnPlanRenders],
  ['/fees', 'Search', spyOnListRenders],
])(
  'a keystroke on %s shows first, and then renders the list once',
  async (url, fieldLabel, spyOnRenders) => {
    await renderLibrary(url);
    if (url === '/seats') await pressControl('Find a seat');
    const searchField = await screen.findByLabelText(fieldLabel);
    const shownTexts: string[] = [];
    spyOnRenders(() => shownTexts.push(searchField.props.value));

    await fillField(fieldLabel, 's');

    expect(shownTexts).toEqual(['s']);
  },
);

test('a save does not render the list of a hidden tab', async () => {
  await renderLibrary('/students');
  await screen.findByText('Asha');
  act(() => router.navigate('/fees'));
  await pressControl(/^Collect, Asha/);
  await screen.findByText('Collect from Asha');
  // A tab is frozen one timer after it loses the focus.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  const listSpy = spyOnListRenders();

  await pressControl('Record ₹800 in cash');
  await screen.findByLabelText('Total due: ₹0');

  const renderedSearches = listSpy.mock.calls.filter(([resetKey]) => 'sort' in Object(resetKey));
  expect(listSpy).toHaveBeenCalled();
  expect(renderedSearches).toEqual([]);
});

test('a long list of students lays out only its first page', async () => {
  const library = await seedTestLibrary();
  await addLeftStudents(library, 120);

  await renderApp('/students?status=left', { library });

  await screen.findByText('Left 120');
  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(100);
});

test('a row that renders with another name does not render its icons', async () => {
  const library = await seedTestLibrary();
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  await renderApp('/students', { library });
  await screen.findByText('Asha');
  const countRenders = trackRenders(...screen.UNSAFE_getByType(FlashList).findAllByType(Svg));

  await act(() =>
    library.runMutations([
      { type: 'editStudent', input: { studentId, changes: { name: 'Usha' } } },
    ]),
  );
  await screen.findByLabelText('Call Usha');

  expect(countRenders()).toBe(0);
});

test('opening a seat renders nothing in the seat map', async () => {
  await renderLibrary('/seats');
  await screen.findByLabelText(/^S1, /);
  const planSpy = jest.spyOn(scrollStepModule, 'useScrollStep');

  await pressControl(/^S1, /);
  await screen.findByText('Seat S1');

  expect(planSpy).not.toHaveBeenCalled();
});

test('choosing a seat filter does not render the tab bar', async () => {
  await renderLibrary('/seats');
  const countRenders = trackRenders(await screen.findByTestId('tab-bar'));

  await pressControl('Occupied 1', 'radio');
  await screen.findByRole('radio', { name: 'Occupied 1', checked: true });

  expect(countRenders()).toBe(0);
});

test.each([
  ['Name', 'B'],
  ['Paid now', '5'],
])('typing in %s renders no plan, seat or payment mode', async (fieldLabel, text) => {
  await renderLibrary('/student/new');
  const countRenders = trackRenders(
    await screen.findByLabelText('Plan'),
    screen.getByLabelText(/^Seat · /),
    screen.getByLabelText('Payment mode'),
  );

  await fillField(fieldLabel, text);

  expect(countRenders()).toBe(0);
});

test('typing an amount in the Collect sheet renders no other field', async () => {
  await renderLibrary('/fees');
  await pressControl(/^Collect, Asha/);
  const countRenders = trackRenders(
    await screen.findByLabelText('Payment mode'),
    screen.getByLabelText(/^Paid on/),
    screen.getByLabelText('Note'),
  );

  await fillField('Amount', '5');
  await screen.findByText('Record ₹5 in cash');

  expect(countRenders()).toBe(0);
});
