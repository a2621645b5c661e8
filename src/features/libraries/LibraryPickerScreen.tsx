import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Footer,
  Header,
  IconButton,
  Screen,
  Skeleton,
  useSnackbar,
} from '../../components';
import { compareText, compareTextIgnoringCase } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useAccountState, usePreferences, useUser } from '../../hooks/useSession';
import { t } from '../../i18n';
import { AccessLossBanners } from './AccessLossBanners';
import { InvitePanel } from './InvitePanel';
import { LibraryCard } from './LibraryCard';
import { LibraryRow } from './LibraryRow';
import { LibraryTotals } from './LibraryTotals';
import { UnsyncedLibraryRows } from './UnsyncedLibraryRows';
import { useLibraryFigures } from './useLibraryFigures';
import { useLibraryRefresh } from './useLibraryRefresh';
import { useNameQualifiers } from './useNameQualifiers';
import { VerifyEmailPanel } from './VerifyEmailPanel';

function getCreateAction() {
  return {
    label: t('libraries:create.title'),
    icon: Plus,
    onPress: () => router.push('/create-library'),
  };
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
    .sort(
      (first, second) =>
        compareTextIgnoringCase(first.libraryName, second.libraryName) ||
        compareText(first.libraryId, second.libraryId),
    );
  const hasLibraries = activeMembers.length > 0;
  const isManager = isManagerIntent || (members ?? []).some(({ role }) => role === 'manager');
  const openInvites = invites.filter(
    (invite) => !activeMembers.some((member) => member.libraryId === invite.libraryId),
  );
  const hasBranches = activeMembers.length > 1;
  const branchMembers = hasBranches ? activeMembers : [];
  const { states, refreshFigures } = useLibraryFigures(branchMembers);
  const nameQualifiers = useNameQualifiers(branchMembers, states);
  const branches = branchMembers.flatMap((member, index) => {
    const state = states[index];
    return state ? [{ member, state, nameQualifier: nameQualifiers[index] ?? null }] : [];
  });
  const hasFigures = states.some(({ figures }) => figures);
  const showSnackbar = useSnackbar();

  async function downloadFigures(libraryIds?: string[]) {
    if (!(await refreshFigures(libraryIds))) showSnackbar(t('libraries:figures.refreshFailed'));
  }

  async function refreshScreen() {
    await Promise.all([refreshLibraries(), downloadFigures()]);
  }

  return (
    <Screen
      onRefresh={refreshScreen}
      header={
        <Header
          title={t('libraries:picker.title')}
          subtitle={hasFigures ? undefined : email}
          hasBackButton={libraryId !== null}
          actions={
            <IconButton
              variant="header"
              icon={Settings}
              label={t('settings:title')}
              onPress={() => router.push('/settings')}
            />
          }
        >
          {hasFigures && <LibraryTotals states={states} />}
        </Header>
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
      {!hasBranches && activeMembers[0] && <LibraryRow member={activeMembers[0]} />}
      {branches.map((branch) => (
        <LibraryCard
          key={branch.member.libraryId}
          {...branch}
          onDownload={() => downloadFigures([branch.member.libraryId])}
        />
      ))}
      {members && <VerifyEmailPanel />}
    </Screen>
  );
}
