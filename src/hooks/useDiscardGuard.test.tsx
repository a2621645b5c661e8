import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { pressControl } from '../../test/support/screenActions';
import { Button, FeedbackProvider, Header } from '../components';
import { ThemeProvider } from '../theme';
import { useDiscardGuard } from './useDiscardGuard';

function RootLayout() {
  return (
    <ThemeProvider colorScheme="light">
      <FeedbackProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </FeedbackProvider>
    </ThemeProvider>
  );
}

function DirtyForm() {
  const leaveScreen = useDiscardGuard(true);
  return (
    <Header title="Form" hasBackButton>
      <Button label="Save" onPress={() => leaveScreen()} />
    </Header>
  );
}

function openDirtyForm() {
  renderRouter({ _layout: RootLayout, index: () => <Header title="List" />, form: DirtyForm });
  act(() => router.push('/form'));
}

test('"Keep editing" stays on the form', async () => {
  openDirtyForm();
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('"Discard" leaves the form', async () => {
  openDirtyForm();
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('a second leaveScreen does not also leave the screen below', async () => {
  openDirtyForm();
  act(() => router.push('/form'));
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(screen).toHavePathname('/form');
  expect(screen.queryByText('Keep editing')).toBeNull();
});

test('leaveScreen leaves the form with no question', async () => {
  openDirtyForm();
  await pressControl('Save');
  expect(screen.getByText('List')).toBeOnTheScreen();
});
