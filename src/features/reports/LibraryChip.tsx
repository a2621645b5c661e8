import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip, OptionSheet } from '../../components';
import { compareTextIgnoringCase, hasAccess } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { useAccount, useAccountState } from '../../hooks/useSession';
import { t } from '../../i18n';
import { setLandingHref } from '../shell/landingRoute';

/** Switches the open library and returns to `href`. Hidden when there is no other to choose. */
export function LibraryChip({ href }: { href: string }) {
  const account = useAccount();
  const { libraryId } = useMember();
  const members = useAccountState((state) => state.members);
  const [isOpen, setIsOpen] = useState(false);
  const options = (members ?? [])
    .filter((member) => hasAccess(member, 'reports'))
    .map((member) => ({ value: member.libraryId, label: member.libraryName }))
    .sort((first, second) => compareTextIgnoringCase(first.label, second.label));
  if (options.length < 2) return null;

  function switchLibrary(selectedId: string) {
    if (selectedId === libraryId) return;
    setLandingHref(href);
    account.openLibrary(selectedId);
  }

  return (
    <>
      <Chip
        label={t('reports:library.change')}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reports:library.title')}
        subtitle={t('reports:library.note')}
        options={options}
        value={libraryId}
        onChange={switchLibrary}
      />
    </>
  );
}
