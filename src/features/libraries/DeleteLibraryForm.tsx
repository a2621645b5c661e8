import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, FormTextField, SheetContent, useSnackbar } from '../../components';
import { CALLABLE_SCHEMAS, formatCount } from '../../domain';
import { useLibrary, useMember } from '../../hooks/useLibrary';
import { useCallFunction } from '../../hooks/useSave';
import { useAccount } from '../../hooks/useSession';

export function DeleteLibraryForm({ onExport }: { onExport: () => void }) {
  const account = useAccount();
  const { view } = useLibrary();
  // The server compares with its own name, which a rename that is still queued has not changed.
  const { libraryId, libraryName } = useMember();
  const callFunction = useCallFunction();
  const showSnackbar = useSnackbar();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(CALLABLE_SCHEMAS.deleteLibrary),
    defaultValues: { libraryId, confirmedName: '' },
  });

  const handleDelete = handleSubmit(async (request) => {
    const result = await callFunction('deleteLibrary', request);
    if (!result.isAccepted) return setFailureMessage(result.message);
    showSnackbar(`${libraryName} has been deleted`);
    await account.removeLibrary(libraryId);
  });

  const { students, invoices, expenses } = view.tables;
  return (
    <SheetContent
      title={`Delete ${libraryName}`}
      subtitle="This cannot be undone. It needs the internet."
      error={failureMessage}
      footer={<Button variant="danger" label="Delete permanently" onPress={handleDelete} />}
    >
      <Banner
        tone="error"
        message={`${formatCount(students.recordCount, 'student')}, ${formatCount(invoices.recordCount, 'receipt')} and ${formatCount(expenses.recordCount, 'expense')} will be deleted, for your managers too.`}
      />
      <Button variant="outline" label="Export everything first" onPress={onExport} />
      <FormTextField
        control={control}
        name="confirmedName"
        label="Type the library’s name"
        placeholder={libraryName}
        autoCorrect={false}
        returnKeyType="done"
      />
    </SheetContent>
  );
}
