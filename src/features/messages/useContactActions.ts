import { useConfirm, useSnackbar } from '../../components';
import { buildCallUrl, buildWhatsAppUrls, formatMobile, type ContactKind } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

/** The returned function resolves with whether the dialer was opened. */
export function useOpenDialer(): (mobile: string) => Promise<boolean> {
  const { links } = useServices();
  const { countryCode } = useLibrary().library;
  const showSnackbar = useSnackbar();

  return async function openDialer(mobile) {
    const outcome = await links.openDialer(buildCallUrl({ countryCode, mobile }));
    if (outcome === 'unavailable') {
      showSnackbar(t('messages:cannotCall', { mobile: formatMobile(mobile) }));
    }
    return outcome === 'opened';
  };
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
      title: t('messages:missingWhatsApp.title'),
      message: t('messages:missingWhatsApp.message'),
      confirmLabel: t('messages:missingWhatsApp.confirm'),
    });
    if (!isBrowserChosen) return false;
    const isOpened = await links.openUrl(webUrl);
    if (!isOpened) showSnackbar(t('messages:missingBrowser'));
    return isOpened;
  };
}

/** The returned function does nothing for a member who may not record reminders. */
export function useRecordContact(): (studentId: string, kind: ContactKind) => Promise<void> {
  const canRecord = useAccess(['students', 'fees']);
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();

  return async function recordContact(studentId, kind) {
    if (!canRecord) return;
    const result = await saveMutation({ type: 'recordReminder', input: { studentId, kind } });
    if (!result.isAccepted) showSnackbar(t('messages:contactNotNoted', { reason: result.message }));
  };
}
