import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the native colour scheme %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
