import { createContext, useContext } from 'react';

import { t } from '../i18n';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; `null` leaves only the confirm button, for a plain notice. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export interface SnackbarAction {
  label: string;
  onPress: () => unknown;
}

export interface SnackbarOptions {
  message: string;
  /** At most two. */
  actions?: readonly SnackbarAction[];
}

export interface Feedback {
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
  showSnackbar(messageOrOptions: string | SnackbarOptions): void;
  dismissSnackbar(): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function getDiscardConfirmation(): ConfirmOptions {
  return {
    title: t('components:discard.title'),
    message: t('components:discard.message'),
    confirmLabel: t('components:discard.confirm'),
    cancelLabel: t('components:discard.cancel'),
    destructive: true,
  };
}

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useConfirm and useSnackbar require a FeedbackProvider');
  return feedback;
}

/** The returned function resolves with `true` only when the user presses the confirm button. */
export function useConfirm(): Feedback['requestConfirmation'] {
  return useFeedback().requestConfirmation;
}

export function useSnackbar(): Feedback['showSnackbar'] {
  return useFeedback().showSnackbar;
}
