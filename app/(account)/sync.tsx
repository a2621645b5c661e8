import { useLocalSearchParams } from 'expo-router';

import { SyncScreen } from '../../src/features/syncStatus/SyncScreen';

export default function SyncRoute() {
  const { libraryId } = useLocalSearchParams<{ libraryId?: string }>();
  return <SyncScreen requestedLibraryId={libraryId} />;
}
