import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import {
  Banner,
  BottomSheet,
  Button,
  EmptyState,
  ErrorState,
  Footer,
  Header,
  IconButton,
  Screen,
  Skeleton,
} from '../../components';
import { compareText, type Member } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { useIsOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import { InviteForm, NEW_INVITEE, type Invitee } from './InviteForm';
import { ManagerForm } from './ManagerForm';
import { TeamList } from './TeamList';
import { useTeam } from './useTeam';

export function ManagersScreen() {
  const { libraryName } = useMember();
  const isOnline = useIsOnline();
  const { data: team, isError, refetch } = useTeam();
  const [invitee, setInvitee] = useState<Invitee | null>(null);
  const [editedManager, setEditedManager] = useState<Member | null>(null);

  const managers = (team?.members ?? [])
    .filter((member) => member.role === 'manager')
    .sort((first, second) => compareText(first.displayName, second.displayName));
  const invites = team?.invites ?? [];
  const hasRows = managers.length + invites.length > 0;
  const isUnreachable = isError || !isOnline;
  const inviteAction = {
    label: t('managers:invite.title'),
    icon: UserPlus,
    onPress: () => setInvitee(NEW_INVITEE),
  };

  return (
    <Screen
      header={
        <Header
          title={t('managers:title')}
          subtitle={libraryName}
          hasBackButton
          actions={
            <IconButton
              variant="header"
              icon={RefreshCw}
              label={t('managers:refresh')}
              onPress={() => refetch()}
            />
          }
        />
      }
      footer={
        hasRows && (
          <Footer>
            <Button variant="accent" {...inviteAction} />
          </Footer>
        )
      }
    >
      {!team &&
        (isUnreachable ? (
          <ErrorState title={t('managers:needsInternet')} onRetry={() => refetch()} />
        ) : (
          <Skeleton count={3} />
        ))}
      {team && isUnreachable && <Banner tone="offline" message={t('managers:offline')} />}
      {team && !hasRows && (
        <EmptyState
          illustration="people"
          title={t('managers:emptyTitle')}
          message={t('managers:emptyMessage')}
          action={inviteAction}
        />
      )}
      <TeamList
        managers={managers}
        invites={invites}
        onEdit={setEditedManager}
        onOpenInvite={setInvitee}
      />
      <BottomSheet isOpen={invitee !== null} onClose={() => setInvitee(null)}>
        {invitee && (
          <InviteForm invitee={invitee} invites={invites} onClose={() => setInvitee(null)} />
        )}
      </BottomSheet>
      <BottomSheet isOpen={editedManager !== null} onClose={() => setEditedManager(null)}>
        {editedManager && (
          <ManagerForm manager={editedManager} onClose={() => setEditedManager(null)} />
        )}
      </BottomSheet>
    </Screen>
  );
}
