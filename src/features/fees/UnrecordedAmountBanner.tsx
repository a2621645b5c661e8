import { Banner } from '../../components';
import { formatRupees } from '../../domain';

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
      message={`The other ${formatRupees(receivedPaise - recordedPaise)} will not be recorded. If you took it, give it back.`}
    />
  );
}
