import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { pressControl } from '../../../test/support/screenActions';
import { BottomSheet, Button, FeedbackProvider, SheetContent, TextField } from '..';
import { ThemeProvider } from '../../theme';

const windowMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function NoteForm() {
  const [note, setNote] = useState('');
  return (
    <SheetContent title="Add note" isDirty={note !== ''}>
      <TextField label="Note" value={note} onChangeText={setNote} />
    </SheetContent>
  );
}

function NoteScreen() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <NoteForm />
      </BottomSheet>
    </>
  );
}

function renderOpenSheet() {
  render(
    <SafeAreaProvider initialMetrics={windowMetrics}>
      <ThemeProvider colorScheme="light">
        <FeedbackProvider>
          <NoteScreen />
        </FeedbackProvider>
      </ThemeProvider>
    </SafeAreaProvider>,
  );
}

test('a sheet without input closes with no question', async () => {
  renderOpenSheet();
  await pressControl('Close sheet');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
});

test('"Keep editing" keeps the typed text', async () => {
  renderOpenSheet();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Water cans');
  await pressControl('Close sheet');
  await pressControl('Keep editing');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Water cans');
});

test('a discarded sheet reopens empty', async () => {
  renderOpenSheet();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Water cans');
  await pressControl('Close sheet');
  await pressControl('Discard');
  await pressControl('Open');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});
