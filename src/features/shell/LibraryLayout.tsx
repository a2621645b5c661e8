import { useMember } from '../../hooks/useLibrary';
import { RecoveryGate } from '../recovery/RecoveryGate';
import { GroupLayout } from './GroupLayout';

export function LibraryLayout() {
  // The key drops every screen's state when the library changes.
  return (
    <RecoveryGate key={useMember().libraryId}>
      <GroupLayout firstRouteName="(tabs)" />
    </RecoveryGate>
  );
}
