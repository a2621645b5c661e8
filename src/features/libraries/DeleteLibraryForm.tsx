import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, FormTextField, SheetContent, useSnackbar } from '../../components';
import { CALLABLE_SCHEMAS, countLibraryRecords } from '../../domain';
import { useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { useCallFunction } from '../../hooks/useSave';
import { useAccount } from '../../hooks/useSession';
import { t } from '../../i18n';

export function DeleteLibraryForm({ onExport }: { onExport: () => void }) {
  const account = useAccount();
  const { studentCount, invoiceCount, expenseCount } = useLibraryQuery(countLibraryRecords);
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
    await account.removeLibrary(libraryId);
    showSnackbar(t('libraries:delete.done', { libraryName }));
  });

  return (
    <SheetContent
      title={t('libraries:delete.title', { libraryName })}
      subtitle={t('libraries:delete.subtitle')}
      error={failureMessage}
      footer={
        <Button variant="danger" label={t('libraries:delete.submit')} onPress={handleDelete} />
      }
    >
      <Banner
        tone="error"
        message={t('libraries:delete.warning', {
          students: t('common:studentCount', { count: studentCount }),
          receipts: t('libraries:delete.receiptCount', { count: invoiceCount }),
          expenses: t('libraries:delete.expenseCount', { count: expenseCount }),
        })}
      />
      <Button variant="outline" label={t('libraries:delete.export')} onPress={onExport} />
      <FormTextField
        control={control}
        name="confirmedName"
        label={t('libraries:delete.typeName')}
        placeholder={libraryName}
        autoCorrect={false}
        returnKeyType="done"
      />
    </SheetContent>
  );
}
