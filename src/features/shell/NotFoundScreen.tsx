import { Header, NotFoundState, Screen } from '../../components';
import { t } from '../../i18n';

export function NotFoundScreen() {
  return (
    <Screen header={<Header title={t('shell:appName')} hasBackButton />}>
      <NotFoundState title={t('shell:notFound.title')} message={t('shell:notFound.message')} />
    </Screen>
  );
}
