import { useEffect, useRef } from 'react';

import { useConfirm, useSnackbar } from '../../components';
import { useMember } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { PhotoSource } from '../../services/interfaces';
import { storePhotoOwner } from './photoFiles';
import { useSuspendedFormStorage, type SuspendedForm } from './photoForms';

/** The returned function resolves with the new `photoPath`, or with `null` when there is none. */
export function usePhotoPicker() {
  const services = useServices();
  const member = useMember();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const suspendedFormStorage = useSuspendedFormStorage();
  const hasOpenedSettingsRef = useRef(false);

  useEffect(
    () => () => {
      if (hasOpenedSettingsRef.current) suspendedFormStorage.writeValue(null);
    },
    [suspendedFormStorage],
  );

  async function offerSettings(form: SuspendedForm): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photos:denied.title'),
      message: t('photos:denied.message'),
      confirmLabel: t('photos:denied.openSettings'),
      cancelLabel: t('photos:denied.notNow'),
    });
    if (!isConfirmed) return;
    // iOS ends the app when one of its permissions changes.
    hasOpenedSettingsRef.current = true;
    await suspendedFormStorage.writeValue(form);
    await services.links.openSettings();
  }

  return async function pickPhoto(source: PhotoSource, form: SuspendedForm) {
    await suspendedFormStorage.writeValue(form);
    try {
      const result = await services.photos
        .pickPhoto(source)
        .finally(() => suspendedFormStorage.writeValue(null));
      if (result.status === 'denied') await offerSettings(form);
      if (result.status !== 'picked') return null;
      await storePhotoOwner(services, result.photoPath, member);
      return result.photoPath;
    } catch (error) {
      services.reportError(`pick photo from ${source}`, error);
      showSnackbar(t('photos:failed'));
      return null;
    }
  };
}
