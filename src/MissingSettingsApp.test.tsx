import { render, screen } from '@testing-library/react-native';

import { MissingSettingsApp } from './MissingSettingsApp';

test('names each missing setting', async () => {
  render(<MissingSettingsApp variableNames={['FIREBASE_API_KEY', 'FIREBASE_APP_ID']} />);

  expect(await screen.findByText('FIREBASE_API_KEY')).toBeOnTheScreen();
  expect(screen.getByText('FIREBASE_APP_ID')).toBeOnTheScreen();
});
