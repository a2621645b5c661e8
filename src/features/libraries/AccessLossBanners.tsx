import { Banner } from '../../components';
import { useAccount, useAccountState } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { AccessLoss } from '../../session';

export function describeAccessLoss({ reason, libraryName }: AccessLoss): string {
  return t(`libraries:accessLoss.${reason}`, { libraryName });
}

export function AccessLossBanners() {
  const account = useAccount();
  return useAccountState((state) => state.accessLosses).map((loss) => (
    <Banner
      key={loss.libraryId}
      tone="warning"
      message={describeAccessLoss(loss)}
      action={{
        label: t('libraries:accessLoss.dismiss'),
        onPress: () => account.dismissAccessLoss(loss.libraryId),
      }}
    />
  ));
}
