import { useCallback } from 'react';

import { useConfirm, useSnackbar } from '../../components';
import { buildCallUrl, buildWhatsAppUrls, formatMobile } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';

export function useOpenDialer(): (mobile: string) => Promise<void> {
  const { links } = useServices();
  const { countryCode } = useLibrary().library;
  const showSnackbar = useSnackbar();

  return useCallback(
    async (mobile) => {
      if (await links.openUrl(buildCallUrl({ countryCode, mobile }))) return;
      showSnackbar(`This device cannot make calls. The number is ${formatMobile(mobile)}.`);
    },
    [countryCode, links, showSnackbar],
  );
}

/** The returned function resolves with whether a chat was opened, in WhatsApp or in a browser. */
export function useOpenWhatsApp(): (mobile: string, text: string) => Promise<boolean> {
  const { links } = useServices();
  const { countryCode } = useLibrary().library;
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  return async function openWhatsApp(mobile, text) {
    const { appUrl, webUrl } = buildWhatsAppUrls({ countryCode, mobile }, text);
    if (await links.openUrl(appUrl)) return true;
    const isBrowserChosen = await requestConfirmation({
      title: 'WhatsApp not installed',
      message: 'Install WhatsApp on this phone, or open the chat in your browser.',
      confirmLabel: 'Open in browser',
    });
    if (!isBrowserChosen) return false;
    const isOpened = await links.openUrl(webUrl);
    if (!isOpened) showSnackbar('No browser on this phone could open the chat.');
    return isOpened;
  };
}

/** The returned function does nothing for a member who may not record reminders. */
export function useRecordReminder(): (studentId: string) => Promise<void> {
  const canRecord = useAccess(['students', 'fees']);
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();

  return async function recordReminder(studentId) {
    if (!canRecord) return;
    const result = await saveMutation({ type: 'recordReminder', input: { studentId } });
    if (!result.isAccepted) showSnackbar(`The reminder was not noted. ${result.message}`);
  };
}
