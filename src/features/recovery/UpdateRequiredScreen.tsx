import { EmptyState, Header, Screen } from '../../components';
import { useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { openLibraryPicker } from './openLibraryPicker';

/** For a library that a later release has written, when the phone holds no earlier copy of it. */
export function UpdateRequiredScreen() {
  const { libraryName } = useMember();
  return (
    <Screen header={<Header title={libraryName} />}>
      <EmptyState
        illustration="cloud"
        title={t('recovery:update.title')}
        message={t('recovery:update.message')}
        secondaryAction={{ label: t('recovery:switchLibrary'), onPress: openLibraryPicker }}
      />
    </Screen>
  );
}
