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
import { compareTextIgnoringCase, ROLE_LABELS, type Member } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useAccount, useAccountState, usePreferences, useUser } from '../../hooks/useSession';
import { UnsyncedLibraryRows } from './UnsyncedLibraryRows';
import { useLibraryRefresh } from './useLibraryRefresh';
import { VerifyEmailPanel } from './VerifyEmailPanel';

const createAction = {
  label: 'Create library',
  icon: Plus,
  onPress: () => router.push('/create-library'),
};

function LibraryRow({ member }: { member: Member }) {
  const account = useAccount();
  const isOpen = useAccountState((state) => state.libraryId === member.libraryId);
  return (
    <ListRow
      leading={<Avatar id={member.libraryId} name={member.libraryName} />}
      title={member.libraryName}
      titleVariant="rowTitle"
      subtitle={ROLE_LABELS[member.role]}
      trailing={
        isOpen ? (
          <Badge tone="success" label="Open" />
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
    // A newly verified email makes `useLibraryRefresh` run by itself.
    if (!isEmailVerified) await auth.refreshUser();
    await onRefresh();
  }

  if (!isManager) {
    return (
      <EmptyState
        illustration="desk"
        title="No library yet"
        message="Give it a name and a number of seats, and the desk is ready."
        action={createAction}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title="Ask your owner for an invite"
      message={`They can invite ${email} from Managers in their Baithak app.${isEmailVerified ? '' : ' Already invited? Verify your email below.'}`}
      secondaryAction={{ label: 'Check again', icon: RefreshCw, onPress: checkInvitations }}
    >
      <Button variant="text" label="Create my own library" onPress={createAction.onPress} />
    </EmptyState>
  );
}

export function LibraryPickerScreen() {
  const { email } = useUser();
  const { members, libraryId, closedLibraryName } = useAccountState((state) => state);
  const isManagerIntent = usePreferences((state) => state.profile.signUpIntent === 'manager');
  const { refreshLibraries, isUnreachable } = useLibraryRefresh();
  const activeMembers = (members ?? [])
    .filter((member) => member.status === 'active')
    .sort((first, second) => compareTextIgnoringCase(first.libraryName, second.libraryName));
  const hasLibraries = activeMembers.length > 0;
  const isManager = isManagerIntent || (members ?? []).some(({ role }) => role === 'manager');
  const hasRejoined = activeMembers.some(({ libraryName }) => libraryName === closedLibraryName);

  return (
    <Screen
      header={
        <Header
          title="Your libraries"
          subtitle={email}
          hasBackButton={libraryId !== null}
          actions={
            <IconButton
              variant="header"
              icon={Settings}
              label="Settings"
              onPress={() => router.push('/settings')}
            />
          }
        />
      }
      footer={
        hasLibraries && (
          <Footer>
            <Button variant="outline" {...createAction} />
          </Footer>
        )
      }
    >
      {closedLibraryName && !hasRejoined && (
        <Banner tone="warning" message={`You no longer have access to ${closedLibraryName}.`} />
      )}
      {members && isUnreachable && (
        <Banner tone="offline" message="Offline · showing what this phone has" />
      )}
      <UnsyncedLibraryRows />
      {!members &&
        (isUnreachable ? (
          <ErrorState title="Could not load your libraries" onRetry={refreshLibraries} />
        ) : (
          <Skeleton count={2} />
        ))}
      {members && !hasLibraries && (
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
