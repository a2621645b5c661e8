import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building from 'lucide-react-native/icons/building-2';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppMark,
  Avatar,
  BottomSheet,
  ChipGroup,
  Header,
  IconButton,
  ListRow,
  MenuRow,
  Panel,
  RowGroup,
  Screen,
  SectionLabel,
  Text,
  useConfirm,
  type Option,
} from '../../components';
import type { ThemePreference } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useAccount, useAccountState, usePreferences, useUser } from '../../hooks/useSession';
import { useUnsyncedCount } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { useDisplayName } from '../auth/useDisplayName';
import { DeleteAccountForm } from './DeleteAccountForm';
import { HelpRows } from './HelpRows';
import { listLanguageOptions } from './languageOptions';
import { LeaveLibraryRow } from './LeaveLibraryRow';
import { NameForm } from './NameForm';

function listThemeOptions(): Option<ThemePreference>[] {
  return [
    { value: 'light', label: t('settings:theme.light') },
    { value: 'dark', label: t('settings:theme.dark') },
    { value: 'system', label: t('settings:sameAsPhone') },
  ];
}

function useSignOut() {
  const { auth } = useServices();
  const requestConfirmation = useConfirm();
  const unsyncedCount = useUnsyncedCount();

  return async function signOut() {
    const isConfirmed = await requestConfirmation({
      title:
        unsyncedCount > 0
          ? t('settings:unsyncedCount', { count: unsyncedCount })
          : t('settings:signOut.title'),
      message:
        unsyncedCount > 0 ? t('settings:signOut.unsyncedMessage') : t('settings:signOut.message'),
      confirmLabel: unsyncedCount > 0 ? t('settings:signOut.anyway') : t('settings:signOut'),
      destructive: unsyncedCount > 0,
    });
    if (isConfirmed) await auth.signOut();
  };
}

export function SettingsScreen() {
  const { appVersion } = useServices();
  const { preferences } = useAccount();
  const { userId, email } = useUser();
  const displayName = useDisplayName();
  const { theme, language } = usePreferences((state) => state.profile);
  const member = useAccountState(({ members, libraryId }) =>
    members?.find((candidate) => candidate.libraryId === libraryId),
  );
  const signOut = useSignOut();
  const [isNameOpen, setIsNameOpen] = useState(false);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <Screen header={<Header title={t('settings:title')} hasBackButton />}>
      <Panel style={styles.account}>
        <ListRow
          leading={<Avatar id={userId} name={displayName || email} size={52} />}
          title={displayName || email}
          titleVariant="rowTitle"
          subtitle={displayName ? email : undefined}
          actions={
            <IconButton
              variant="tinted"
              icon={Pencil}
              label={t('settings:name.title')}
              onPress={() => setIsNameOpen(true)}
            />
          }
        />
      </Panel>

      <SectionLabel>{t('settings:language')}</SectionLabel>
      <ChipGroup
        label={t('settings:language')}
        options={[...listLanguageOptions(), { value: 'system', label: t('settings:sameAsPhone') }]}
        value={language}
        onChange={(value) => preferences.updateProfile({ language: value })}
      />

      <SectionLabel>{t('settings:theme')}</SectionLabel>
      <ChipGroup
        label={t('settings:theme')}
        options={listThemeOptions()}
        value={theme}
        onChange={(value) => preferences.updateProfile({ theme: value })}
      />

      {member && (
        <View>
          <SectionLabel>{t('settings:library')}</SectionLabel>
          <RowGroup>
            {member.role === 'owner' && (
              <MenuRow
                icon={Building}
                label={t('libraries:profile.title')}
                description={t('settings:profileDescription')}
                onPress={() => router.push('/library-profile')}
              />
            )}
            <MenuRow
              icon={ArrowLeftRight}
              label={t('settings:switchLibrary')}
              value={member.libraryName}
              onPress={() => router.push('/libraries')}
            />
            {member.role !== 'owner' && <LeaveLibraryRow member={member} />}
          </RowGroup>
        </View>
      )}

      <View>
        <SectionLabel>{t('settings:help')}</SectionLabel>
        <HelpRows />
      </View>

      <View>
        <SectionLabel>{t('settings:account')}</SectionLabel>
        <RowGroup>
          <MenuRow
            icon={LogOut}
            label={t('settings:signOut')}
            hasChevron={false}
            onPress={signOut}
          />
          <MenuRow
            icon={Trash}
            label={t('settings:delete.action')}
            tone="error"
            hasChevron={false}
            onPress={() => setIsDeleteOpen(true)}
          />
        </RowGroup>
      </View>

      <View style={styles.version}>
        <AppMark size={32} />
        <Text variant="secondary">{t('settings:version', { appVersion })}</Text>
      </View>

      <BottomSheet isOpen={isNameOpen} onClose={() => setIsNameOpen(false)}>
        <NameForm onClose={() => setIsNameOpen(false)} />
      </BottomSheet>
      <BottomSheet isOpen={isDeleteOpen} onClose={() => setIsDeleteOpen(false)}>
        <DeleteAccountForm onClose={() => setIsDeleteOpen(false)} />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { paddingVertical: spacing.xs },
  version: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
});
