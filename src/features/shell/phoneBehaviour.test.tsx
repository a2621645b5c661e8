import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

async function renderCollectSheet() {
  const library = await seedTestLibrary();
  await library.admitStudent({ name: 'Asha', paidPaise: 0 });
  await renderApp('/fees', { library });
  await pressControl(/^Collect/);
  await screen.findByLabelText('Amount');
}

describe('the chosen theme', () => {
  test('reaches the keyboard, the pickers and the window', async () => {
    const app = await renderApp('/settings', { library: await seedTestLibrary() });

    await pressControl(/^Dark/, 'radio');

    expect(app.services.appearance).toMatchObject({ theme: 'dark', windowColor: '#0D1522' });
  });
});

describe('screen readers', () => {
  test('skip the screen behind a sheet', async () => {
    await renderCollectSheet();

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  test('reach the screen again once the sheet closes', async () => {
    await renderCollectSheet();

    await pressControl('Close sheet');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('skip a sheet behind a dialog', async () => {
    await renderCollectSheet();
    await fillField('Amount', '300');

    await pressControl('Close sheet');

    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    let backHandlers = [];

    beforeEach(() => {
      jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
        backHandlers.push(handler);
        return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
      });
    });

    /** Android offers the press to the newest handler first. */
    async function pressBack() {
      await act(async () => backHandlers.findLast((handler) => handler()));
    }

    test('closes a sheet and stays on its tab', async () => {
      await renderCollectSheet();

      await pressBack();

      expect(screen.queryByLabelText('Amount')).toBeNull();
      expect(screen).toHavePathname('/fees');
    });

    test('closes the question over a sheet and keeps the typed amount', async () => {
      await renderCollectSheet();
      await fillField('Amount', '300');

      await pressBack();
      await screen.findByText('Discard changes?');
      await pressBack();

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
    });

    test('asks before it leaves a form with typed text', async () => {
      await renderApp('/', { library: await seedTestLibrary() });
      await pressControl('Add Student');
      await fillField('Name', 'Asha');

      await pressBack();

      expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    });

    test('leads from another tab to Home', async () => {
      await renderApp('/', { library: await seedTestLibrary() });
      await pressControl('Seats', 'tab');

      await pressBack();

      expect(screen).toHavePathname('/');
    });
  });
}
