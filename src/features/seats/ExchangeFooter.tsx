import { View } from 'react-native';

import { Footer, Text } from '../../components';
import type { SeatedMembership } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { getHolderName } from '../enrolment/seatText';
import { describePosition } from './seatText';

/** Says which seat to tap next in Exchange mode. */
export function ExchangeFooter({ first }: { first: SeatedMembership | null }) {
  const { view } = useLibrary();
  return (
    <Footer>
      <View aria-live="polite">
        <Text variant="label">{t('seats:exchange.step', { step: first ? 2 : 1 })}</Text>
        <Text variant="rowTitle">
          {first ? t('seats:exchange.tapSecond') : t('seats:exchange.tapFirst')}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {first
            ? t('seats:exchange.with', {
                name: getHolderName(view, first),
                position: describePosition(view, first),
              })
            : t('seats:exchange.onlyOccupied')}
        </Text>
      </View>
    </Footer>
  );
}
