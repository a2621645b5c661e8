import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building from 'lucide-react-native/icons/building-2';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppMark,
  Avatar,
  BottomSheet,
  ChipGroup,
  Header,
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
import { formatCount, type ThemePreference } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useAccount, useAccountState, usePreferences, useUser } from '../../hooks/useSession';
import { useUnsyncedCount } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { DeleteAccountForm } from './DeleteAccountForm';
import { listLanguageOptions } from './languageOptions';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'Same as phone' },
];

function useSignOut() {
  const { auth } = useServices();
  const requestConfirmation = useConfirm();
  const unsyncedCount = useUnsyncedCount();

  return async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: unsyncedCount > 0 ? `${formatCount(unsyncedCount, 'change')} not synced` : 'Sign out?',
      message:
        unsyncedCount > 0
          ? 'If you sign out now, no one else will see what is waiting. It stays on this phone, and is sent only when you sign in here again.'
          : 'Your libraries are removed from this phone. They download again when you sign in.',
      confirmLabel: unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out',
      destructive: unsyncedCount > 0,
    });
    if (isConfirmed) await auth.signOut();
  };
}

export function SettingsScreen() {
  const { appVersion } = useServices();
  const { preferences } = useAccount();
  const { userId, displayName, email } = useUser();
  const { theme, language } = usePreferences((state) => state.profile);
  const member = useAccountState(({ members, libraryId }) =>
    members?.find((candidate) => candidate.libraryId === libraryId),
  );
  const signOut = useSignOut();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <Screen header={<Header title="Settings" hasBackButton />}>
      <Panel style={styles.account}>
        <ListRow
          leading={<Avatar id={userId} name={displayName || email} size={52} />}
          title={displayName}
          titleVariant="rowTitle"
          subtitle={email}
        />
      </Panel>

      <SectionLabel>{t('settings:language')}</SectionLabel>
      <ChipGroup
        label={t('settings:language')}
        options={[...listLanguageOptions(), { value: 'system', label: t('settings:sameAsPhone') }]}
        value={language}
        onChange={(value) => preferences.updateProfile({ language: value })}
      />

      <SectionLabel>Theme</SectionLabel>
      <ChipGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => preferences.updateProfile({ theme: value })}
      />

      {member && (
        <View>
          <SectionLabel>Library</SectionLabel>
          <RowGroup>
            {member.role === 'owner' && (
              <MenuRow
                icon={Building}
                label="Library profile"
                description="Name, address, expiring days and UPI ID"
                onPress={() => router.push('/library-profile')}
              />
            )}
            <MenuRow
              icon={ArrowLeftRight}
              label="Switch library"
              value={member.libraryName}
              onPress={() => router.push('/libraries')}
            />
          </RowGroup>
        </View>
      )}

      <View>
        <SectionLabel>Account</SectionLabel>
        <RowGroup>
          <MenuRow icon={LogOut} label="Sign out" hasChevron={false} onPress={signOut} />
          <MenuRow
            icon={Trash}
            label="Delete account"
            tone="error"
            hasChevron={false}
            onPress={() => setIsDeleteOpen(true)}
          />
        </RowGroup>
      </View>

      <View style={styles.version}>
        <AppMark size={32} />
        <Text variant="secondary">Baithak {appVersion}</Text>
      </View>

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
