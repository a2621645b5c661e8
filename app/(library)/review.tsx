import { LibraryGate } from '../../src/components';
import { ReviewScreen } from '../../src/features/review/ReviewScreen';
import { t } from '../../src/i18n';

export default function ReviewRoute() {
  return (
    <LibraryGate title={t('review:title')} requirement="owner" dataScope="desk">
      <ReviewScreen />
    </LibraryGate>
  );
}
