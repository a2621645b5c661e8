import { useConfirm, useSnackbar } from '../../components';
import type { Mutation } from '../../domain';
import { getEnquiryStatus, type Enquiry } from '../../domain/enquiries';
import type { SnackbarOptions } from '../../hooks/useFeedback';
import { useFormSave } from '../../hooks/useFormSave';
import { useSaveMutation } from '../../hooks/useSave';
import { t } from '../../i18n';
import { getEnquiryName } from './enquiryText';

/** The one-tap changes of an enquiry. `onSaved` follows each one that is accepted. */
export function useEnquiryActions(enquiry: Enquiry, onSaved: () => void) {
  const { saveForm, saveError } = useFormSave();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const { id: enquiryId, callBackOn, trial } = enquiry;
  const name = getEnquiryName(enquiry);
  const reopening: Mutation = { type: 'reopenEnquiry', input: { enquiryId } };

  async function saveChange(mutation: Mutation, confirmation: string | SnackbarOptions) {
    if (!(await saveForm(mutation))) return;
    onSaved();
    showSnackbar(confirmation);
  }

  function clearCallBack() {
    const input = { enquiryId, changes: { callBackOn: null }, expectedEnquiry: { callBackOn } };
    return saveChange(
      { type: 'editEnquiry', input },
      t('enquiries:action.calledBack.saved', { name }),
    );
  }

  function endTrial() {
    const input = { enquiryId, trial: null, expectedTrial: trial };
    return saveChange(
      { type: 'setEnquiryTrial', input },
      t('enquiries:action.endTrial.saved', { name }),
    );
  }

  async function undoClosing() {
    const result = await saveMutation(reopening);
    if (!result.isAccepted) showSnackbar(result.message);
  }

  function closeEnquiry() {
    return saveChange(
      { type: 'closeEnquiry', input: { enquiryId, expectedStatus: trial ? 'onTrial' : 'waiting' } },
      {
        message: t('enquiries:action.close.saved', { name }),
        actions: [{ label: t('enquiries:action.undo'), onPress: undoClosing }],
      },
    );
  }

  function reopenEnquiry() {
    return saveChange(reopening, t('enquiries:form.added', { name }));
  }

  async function deleteEnquiry() {
    const isConfirmed = await requestConfirmation({
      title: t('enquiries:delete.title', { name }),
      message: t('enquiries:delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // Closing first keeps the sheet from showing "deleted" while it slides out.
    onSaved();
    const input = { enquiryId, expectedStatus: getEnquiryStatus(enquiry) };
    const result = await saveMutation({ type: 'deleteEnquiry', input });
    showSnackbar(result.isAccepted ? t('enquiries:delete.saved') : result.message);
  }

  return { clearCallBack, endTrial, closeEnquiry, reopenEnquiry, deleteEnquiry, saveError };
}
