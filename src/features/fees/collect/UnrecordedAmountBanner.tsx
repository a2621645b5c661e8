import { Banner } from '../../../components';
import { formatRupees } from '../../../domain';
import { t } from '../../../i18n';

interface UnrecordedAmountBannerProps {
  /** The payment of the "Not saved" entry that the form replaces. */
  receivedPaise: number;
  recordedPaise: number;
}

export function UnrecordedAmountBanner({
  receivedPaise,
  recordedPaise,
}: UnrecordedAmountBannerProps) {
  if (recordedPaise >= receivedPaise) return null;
  return (
    <Banner
      tone="warning"
      message={t('fees:collect.unrecorded', {
        amount: formatRupees(receivedPaise - recordedPaise),
      })}
    />
  );
}
