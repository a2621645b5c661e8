import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import {
  BottomSheet,
  Divider,
  FormChipGroup,
  FormTextField,
  MenuRow,
  SectionLabel,
  SyncBanner,
  Text,
  useSnackbar,
} from '../../components';
import {
  createCountTextSchema,
  getLibraryProfile,
  libraryProfileSchema,
  pickChangedFields,
} from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { RecordFormScreen } from '../../shared/forms/RecordFormScreen';
import { listLanguageOptions } from '../settings/languageOptions';
import { DeleteLibraryForm } from './DeleteLibraryForm';

const formSchema = libraryProfileSchema.extend({
  expiringDays: createCountTextSchema(libraryProfileSchema.shape.expiringDays),
  graceDays: createCountTextSchema(libraryProfileSchema.shape.graceDays),
});

export function LibraryProfileScreen() {
  const { library } = useLibrary();
  const [original] = useState(() => getLibraryProfile(library));
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...original,
      expiringDays: String(original.expiringDays),
      graceDays: String(original.graceDays),
    },
  });
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty);

  const handleSave = handleSubmit(async (profile) => {
    const changes = pickChangedFields(original, profile);
    if (Object.keys(changes).length > 0) {
      const expectedFields = pickChangedFields(profile, original);
      const isSaved = await saveForm({ type: 'editLibrary', input: { changes, expectedFields } });
      if (!isSaved) return;
      showSnackbar(t('libraries:profile.saved'));
    }
    leaveScreen();
  });

  function openExport() {
    setIsDeleteOpen(false);
    router.push('/import-export');
  }

  return (
    <RecordFormScreen
      title={t('libraries:profile.title')}
      saveAction={{ label: t('common:save'), onPress: handleSave }}
      error={saveError}
    >
      <SyncBanner />
      <FormTextField
        control={control}
        name="name"
        label={t('libraries:profile.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('libraries:profile.address')}
        hint={t('libraries:profile.addressHint')}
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
      <SectionLabel>{t('libraries:profile.fees')}</SectionLabel>
      <FormTextField
        control={control}
        name="upiId"
        label={t('libraries:profile.upiId')}
        placeholder={t('libraries:profile.upiIdPlaceholder')}
        hint={t('libraries:profile.upiIdHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="expiringDays"
        label={t('libraries:profile.expiringDays')}
        hint={t('libraries:profile.expiringDaysHint')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="graceDays"
        label={t('libraries:profile.graceDays')}
        hint={t('libraries:profile.graceDaysHint')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="countryCode"
        label={t('libraries:profile.countryCode')}
        hint={t('libraries:profile.countryCodeHint')}
        inputMode="tel"
        returnKeyType="done"
      />
      <Divider />
      <MenuRow
        icon={CalendarOff}
        label={t('pauses:closure.title')}
        description={t('pauses:closure.description')}
        onPress={() => router.push('/closure')}
      />
      <MenuRow
        icon={Trash}
        label={t('libraries:profile.delete')}
        tone="error"
        hasChevron={false}
        onPress={() => setIsDeleteOpen(true)}
      />
      <BottomSheet isOpen={isDeleteOpen} onClose={() => setIsDeleteOpen(false)}>
        <DeleteLibraryForm onExport={openExport} />
      </BottomSheet>
    </RecordFormScreen>
  );
}
