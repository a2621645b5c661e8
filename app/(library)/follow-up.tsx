import { LibraryGate } from '../../src/components';
import { FollowUpScreen } from '../../src/features/followUp/FollowUpScreen';

export default function FollowUpRoute() {
  return (
    <LibraryGate title="Follow up today" dataScope="desk" requirement={['students', 'fees']}>
      <FollowUpScreen />
    </LibraryGate>
  );
}
