import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Avatar, Badge, Icon, ListRow } from '../../components';
import { joinDetails, type Member } from '../../domain';
import { useAccount, useAccountState } from '../../hooks/useSession';
import { t } from '../../i18n';
import { getRoleLabel } from '../managers/permissionTexts';

interface LibraryRowProps {
  member: Member;
  /** Shown after the role. */
  details?: (string | null)[];
}

export function LibraryRow({ member, details = [] }: LibraryRowProps) {
  const account = useAccount();
  const isOpen = useAccountState((state) => state.libraryId === member.libraryId);
  return (
    <ListRow
      leading={<Avatar id={member.libraryId} name={member.libraryName} />}
      title={member.libraryName}
      titleVariant="rowTitle"
      subtitle={joinDetails([getRoleLabel(member), ...details])}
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
