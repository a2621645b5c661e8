import { useServices } from './useServices';

/** The returned function opens the share sheet. It reports a failure, and resolves with `false`. */
export function useShareText(): (text: string) => Promise<boolean> {
  const { sharing, reportError } = useServices();

  return async function shareText(text) {
    try {
      await sharing.shareText(text);
      return true;
    } catch (error) {
      reportError('share text', error);
      return false;
    }
  };
}
