import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  BottomSheet,
  Button,
  Divider,
  Footer,
  FormChipGroup,
  FormScreen,
  FormTextField,
  Header,
  MenuRow,
  SectionLabel,
  SyncBanner,
  Text,
  useSnackbar,
} from '../../components';
import { createCountTextSchema, libraryProfileSchema, pickChangedFields } from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { listLanguageOptions } from '../settings/languageOptions';
import { DeleteLibraryForm } from './DeleteLibraryForm';

const formSchema = libraryProfileSchema.extend({
  expiringDays: createCountTextSchema(libraryProfileSchema.shape.expiringDays),
});

export function LibraryProfileScreen() {
  const [original] = useState(useLibrary().library);
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { name, address, countryCode, upiId, studentLanguage } = original;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name,
      address,
      countryCode,
      upiId,
      studentLanguage,
      expiringDays: String(original.expiringDays),
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async (profile) => {
    const changes = pickChangedFields(original, profile);
    if (Object.keys(changes).length > 0) {
      const isSaved = await saveForm({ type: 'editLibrary', input: { changes } });
      if (!isSaved) return;
      showSnackbar('Library profile saved');
    }
    leaveScreen();
  });

  function openExport() {
    setIsDeleteOpen(false);
    router.push('/import-export');
  }

  return (
    <FormScreen
      header={<Header title="Library profile" hasBackButton />}
      footer={
        <Footer error={saveError}>
          <Button variant="accent" label="Save" onPress={handleSave} />
        </Footer>
      }
    >
      <SyncBanner />
      <FormTextField control={control} name="name" label="Library name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        hint="Printed on receipts and reports."
        autoCapitalize="words"
      />
      <SectionLabel>{t('libraries:profile.studentLanguage')}</SectionLabel>
      <FormChipGroup
        control={control}
        name="studentLanguage"
        label={t('libraries:profile.studentLanguage')}
        options={listLanguageOptions()}
      />
      <Text variant="secondary">{t('libraries:profile.studentLanguageHint')}</Text>
      <SectionLabel>Fees and reminders</SectionLabel>
      <FormTextField
        control={control}
        name="upiId"
        label="UPI ID"
        placeholder="name@bank"
        hint="Collect then shows a QR code for the exact amount."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="expiringDays"
        label="Expiring soon, in days"
        hint="Students count as expiring this many days before their end date."
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="countryCode"
        label="Country code"
        hint="Added to mobile numbers for calls and WhatsApp."
        inputMode="tel"
        returnKeyType="done"
      />
      <Divider />
      <MenuRow
        icon={Trash}
        label="Delete this library"
        tone="error"
        hasChevron={false}
        onPress={() => setIsDeleteOpen(true)}
      />
      <BottomSheet isOpen={isDeleteOpen} onClose={() => setIsDeleteOpen(false)}>
        <DeleteLibraryForm onExport={openExport} />
      </BottomSheet>
    </FormScreen>
  );
}
