import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';

import {
  Avatar,
  Badge,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Footer,
  Header,
  Icon,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  Skeleton,
} from '../../components';
import { compareTextIgnoringCase, type Member } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useAccount, useAccountState, usePreferences, useUser } from '../../hooks/useSession';
import { t } from '../../i18n';
import { getRoleLabel } from '../managers/permissionTexts';
import { AccessLossBanners } from './AccessLossBanners';
import { InvitePanel } from './InvitePanel';
import { UnsyncedLibraryRows } from './UnsyncedLibraryRows';
import { useLibraryRefresh } from './useLibraryRefresh';
import { VerifyEmailPanel } from './VerifyEmailPanel';

function getCreateAction() {
  return {
    label: t('libraries:create.title'),
    icon: Plus,
    onPress: () => router.push('/create-library'),
  };
}

function LibraryRow({ member }: { member: Member }) {
  const account = useAccount();
  const isOpen = useAccountState((state) => state.libraryId === member.libraryId);
  return (
    <ListRow
      leading={<Avatar id={member.libraryId} name={member.libraryName} />}
      title={member.libraryName}
      titleVariant="rowTitle"
      subtitle={getRoleLabel(member)}
      trailing={
        isOpen ? (
          <Badge tone="success" label={t('libraries:picker.open')} />
        ) : (
          <Icon icon={ChevronRight} tone="secondary" size={18} />
        )
      }
      onPress={() => (isOpen ? router.dismissTo('/') : account.openLibrary(member.libraryId))}
    />
  );
}

function NoLibraryState({
  isManager,
  onRefresh,
}: {
  isManager: boolean;
  onRefresh: () => Promise<void>;
}) {
  const { auth } = useServices();
  const { email, isEmailVerified } = useUser();

  async function checkInvitations() {
    if (!isEmailVerified) await auth.refreshUser();
    await onRefresh();
  }

  if (!isManager) {
    return (
      <EmptyState
        illustration="desk"
        title={t('libraries:picker.emptyTitle')}
        message={t('libraries:picker.emptyMessage')}
        action={getCreateAction()}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title={t('libraries:picker.askTitle')}
      message={t(
        isEmailVerified ? 'libraries:picker.askMessage' : 'libraries:picker.askUnverifiedMessage',
        { email },
      )}
      secondaryAction={{
        label: t('libraries:picker.checkAgain'),
        icon: RefreshCw,
        onPress: checkInvitations,
      }}
    >
      <Button
        variant="text"
        label={t('libraries:picker.createOwn')}
        onPress={getCreateAction().onPress}
      />
    </EmptyState>
  );
}

export function LibraryPickerScreen() {
  const { email } = useUser();
  const { members, libraryId } = useAccountState((state) => state);
  const isManagerIntent = usePreferences((state) => state.profile.signUpIntent === 'manager');
  const { invites, refreshLibraries, isUnreachable } = useLibraryRefresh();
  const activeMembers = (members ?? [])
    .filter((member) => member.status === 'active')
    .sort((first, second) => compareTextIgnoringCase(first.libraryName, second.libraryName));
  const hasLibraries = activeMembers.length > 0;
  const isManager = isManagerIntent || (members ?? []).some(({ role }) => role === 'manager');
  const openInvites = invites.filter(
    (invite) => !activeMembers.some((member) => member.libraryId === invite.libraryId),
  );

  return (
    <Screen
      header={
        <Header
          title={t('libraries:picker.title')}
          subtitle={email}
          hasBackButton={libraryId !== null}
          actions={
            <IconButton
              variant="header"
              icon={Settings}
              label={t('settings:title')}
              onPress={() => router.push('/settings')}
            />
          }
        />
      }
      footer={
        (hasLibraries || openInvites.length > 0) && (
          <Footer>
            <Button variant="outline" {...getCreateAction()} />
          </Footer>
        )
      }
    >
      <AccessLossBanners />
      {members && isUnreachable && (
        <Banner tone="offline" message={t('libraries:picker.offline')} />
      )}
      <UnsyncedLibraryRows />
      {openInvites.map((invite) => (
        <InvitePanel key={invite.libraryId} invite={invite} />
      ))}
      {!members &&
        (isUnreachable ? (
          <ErrorState title={t('libraries:picker.loadFailed')} onRetry={refreshLibraries} />
        ) : (
          <Skeleton count={2} />
        ))}
      {members && !hasLibraries && openInvites.length === 0 && (
        <NoLibraryState isManager={isManager} onRefresh={refreshLibraries} />
      )}
      {hasLibraries && (
        <RowGroup>
          {activeMembers.map((member) => (
            <LibraryRow key={member.libraryId} member={member} />
          ))}
        </RowGroup>
      )}
      {members && <VerifyEmailPanel />}
    </Screen>
  );
}
