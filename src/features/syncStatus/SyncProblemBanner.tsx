import { Banner } from '../../components';
import type { OpenLibraryState, QueueState } from '../../sync';

interface SyncProblemBannerProps {
  isOnline: boolean;
  queue: QueueState | undefined;
  openLibrary: OpenLibraryState | null;
}

export function SyncProblemBanner({ isOnline, queue, openLibrary }: SyncProblemBannerProps) {
  const sendStatus = queue?.sendStatus;
  if (sendStatus === 'updateRequired') {
    return (
      <Banner
        tone="warning"
        message="Update Baithak to send these changes. They stay on this phone until then."
      />
    );
  }
  if (queue?.unreadableValueCount) {
    return (
      <Banner
        tone="error"
        message="Some changes on this phone are damaged and cannot be sent. Check your latest entries, and enter again any that are missing."
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="offline"
        message="Offline. Changes stay on this phone and are sent when you are back online."
      />
    );
  }
  if (sendStatus === 'failing' || openLibrary?.isFetchFailing) {
    return (
      <Banner
        tone="warning"
        message="The server is not answering. Your changes are safe on this phone, and Baithak keeps trying."
      />
    );
  }
  if (openLibrary?.isStorageFull) {
    return (
      <Banner
        tone="warning"
        message="This phone’s storage is full. Your changes are safe, but the library will need the internet to open until you free up space."
      />
    );
  }
  return null;
}
