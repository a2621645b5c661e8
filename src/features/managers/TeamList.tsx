import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Icon,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components';
import type { Invite, Member } from '../../domain';
import { t } from '../../i18n';
import type { Invitee } from './InviteForm';
import { describePermissions } from './permissionTexts';
import { useChangeTeam, useShareInvitation } from './useTeam';

function TeamSection({ label, children }: { label: string; children: ReactNode }) {
  const rowCount = Children.count(children);
  if (rowCount === 0) return null;
  return (
    <View>
      <SectionLabel>{`${label} · ${rowCount}`}</SectionLabel>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }) {
  const { libraryId, email, displayName, permissions } = invite;
  const changeTeam = useChangeTeam();
  const shareInvitation = useShareInvitation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function cancelInvite() {
    const isConfirmed = await requestConfirmation({
      title: t('managers:cancelInvite.title'),
      message: t('managers:cancelInvite.message', { email }),
      confirmLabel: t('managers:cancelInvite.confirm'),
      cancelLabel: t('managers:cancelInvite.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await changeTeam('cancelInvite', { libraryId, email });
    showSnackbar(result.isAccepted ? t('managers:cancelInvite.done') : result.message);
  }

  return (
    <ListRow
      title={displayName ?? email}
      subtitle={displayName && email}
      onPress={onPress}
      actions={
        <>
          <IconButton
            variant="tinted"
            icon={Share2}
            label={t('managers:invite.shareLabel', { email })}
            onPress={() => shareInvitation(email)}
          />
          <IconButton
            variant="tinted"
            icon={X}
            label={t('managers:cancelInvite.label', { email })}
            onPress={cancelInvite}
          />
        </>
      }
    >
      <Badge tone="warning" label={t('managers:notJoined')} />
      <Text variant="secondary">{describePermissions(permissions)}</Text>
    </ListRow>
  );
}

interface TeamListProps {
  managers: Member[];
  invites: Invite[];
  onEdit: (manager: Member) => void;
  onOpenInvite: (invitee: Invitee) => void;
}

export function TeamList({ managers, invites, onEdit, onOpenInvite }: TeamListProps) {
  const activeManagers = managers.filter((manager) => manager.status === 'active');
  const revokedManagers = managers.filter(
    (manager) =>
      manager.status === 'revoked' && !invites.some((invite) => invite.email === manager.email),
  );

  function getRowProps({ userId, displayName, email }: Member) {
    return {
      leading: <Avatar id={userId} name={displayName} />,
      title: displayName,
      titleVariant: 'rowTitle',
      subtitle: email,
    } as const;
  }

  return (
    <>
      <TeamSection label={t('managers:section.active')}>
        {activeManagers.map((manager) => (
          <ListRow
            key={manager.userId}
            {...getRowProps(manager)}
            trailing={<Icon icon={ChevronRight} tone="secondary" size={18} />}
            onPress={() => onEdit(manager)}
          >
            <Text variant="secondaryStrong" tone="accent">
              {describePermissions(manager.permissions)}
            </Text>
          </ListRow>
        ))}
      </TeamSection>
      <TeamSection label={t('managers:section.invited')}>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} onPress={() => onOpenInvite(invite)} />
        ))}
      </TeamSection>
      <TeamSection label={t('managers:section.former')}>
        {revokedManagers.map((manager) => (
          <ListRow
            key={manager.userId}
            {...getRowProps(manager)}
            actions={
              <Button
                compact
                variant="outline"
                label={t('managers:inviteAgain')}
                onPress={() => onOpenInvite(manager)}
              />
            }
          >
            {manager.hasLeft && <Text variant="secondary">{t('managers:hasLeft')}</Text>}
          </ListRow>
        ))}
      </TeamSection>
    </>
  );
}
