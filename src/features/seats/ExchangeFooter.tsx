import { View } from 'react-native';

import { Footer, Text } from '../../components';
import type { Membership } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { getHolderName } from '../enrolment/seatText';
import { describePosition } from './seatText';

/** Says which seat to tap next in Exchange mode. */
export function ExchangeFooter({ first }: { first: Membership | null }) {
  const { view } = useLibrary();
  return (
    <Footer>
      <View aria-live="polite">
        <Text variant="label">{first ? 'Step 2 of 2' : 'Step 1 of 2'}</Text>
        <Text variant="rowTitle">
          {first ? 'Tap the other student’s seat' : 'Tap the first student’s seat'}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {first
            ? `To exchange with ${getHolderName(view, first)} on ${describePosition(view, first)}`
            : 'Only occupied seats can be exchanged.'}
        </Text>
      </View>
    </Footer>
  );
}
