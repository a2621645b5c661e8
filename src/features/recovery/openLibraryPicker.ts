import { router } from 'expo-router';

export function openLibraryPicker(): void {
  router.push('/libraries');
}
