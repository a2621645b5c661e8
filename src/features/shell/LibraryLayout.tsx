import { useMember } from '../../hooks/useLibrary';
import { GroupLayout } from './GroupLayout';

export function LibraryLayout() {
  // The key drops every screen's state when the library changes.
  return <GroupLayout key={useMember().libraryId} firstRouteName="(tabs)" />;
}
