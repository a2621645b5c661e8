import { useState } from 'react';

import { Banner, Button, Columns, Panel, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useSession';
import { getLanguage, t } from '../../i18n';
import { describeAuthFailure } from '../auth/authMessages';

/** Only a verified address can accept an invitation. The panel is absent once it is verified. */
export function VerifyEmailPanel() {
  const { auth } = useServices();
  const { email, isEmailVerified } = useUser();
  const [hasSentLink, setHasSentLink] = useState(false);
  const [feedback, setFeedback] = useState<{
    tone: 'success' | 'warning' | 'error';
    message: string;
  } | null>(null);

  async function sendLink() {
    const result = await auth.sendVerificationEmail(getLanguage());
    if (!result.isSuccess)
      return setFeedback({ tone: 'error', message: describeAuthFailure(result.failure) });
    setHasSentLink(true);
    setFeedback({ tone: 'success', message: t('libraries:verify.sent') });
  }

  async function checkVerification() {
    const result = await auth.refreshUser();
    if (!result.isSuccess)
      return setFeedback({ tone: 'error', message: describeAuthFailure(result.failure) });
    setFeedback({
      tone: 'warning',
      message: t('libraries:verify.notYet'),
    });
  }

  if (isEmailVerified) return null;
  return (
    <Panel label={t('libraries:verify.title')}>
      <Text>{t('libraries:verify.intro', { email })}</Text>
      {feedback && <Banner {...feedback} />}
      <Columns>
        <Button
          compact
          variant={hasSentLink ? 'outline' : 'primary'}
          label={hasSentLink ? t('libraries:verify.resend') : t('libraries:verify.send')}
          onPress={sendLink}
        />
        <Button
          compact
          variant={hasSentLink ? 'primary' : 'outline'}
          label={t('libraries:verify.check')}
          onPress={checkVerification}
        />
      </Columns>
    </Panel>
  );
}
