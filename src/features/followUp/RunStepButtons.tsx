import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { Button } from '../../components';
import { t } from '../../i18n';

interface RunStepButtonsProps {
  isOpened: boolean;
  onOpen: () => Promise<void>;
  onNext: () => void;
}

/** The footer of one student's step. Coming back from WhatsApp moves to the next. */
export function RunStepButtons({ isOpened, onOpen, onNext }: RunStepButtonsProps) {
  useEffect(() => {
    if (!isOpened) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onNext();
    });
    return () => subscription.remove();
  }, [isOpened, onNext]);

  return (
    <>
      <Button
        variant="accent"
        icon={MessageCircle}
        label={t('followUp:step.open')}
        disabled={isOpened}
        onPress={onOpen}
      />
      <Button
        variant="outline"
        label={t(isOpened ? 'followUp:step.next' : 'followUp:step.skip')}
        onPress={onNext}
      />
    </>
  );
}
