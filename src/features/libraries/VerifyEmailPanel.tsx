import { useState } from 'react';

import { Banner, Button, Columns, Panel, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useSession';
import { AUTH_FAILURE_MESSAGES } from '../auth/authMessages';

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
    const result = await auth.sendVerificationEmail();
    if (!result.isSuccess)
      return setFeedback({ tone: 'error', message: AUTH_FAILURE_MESSAGES[result.failure] });
    setHasSentLink(true);
    setFeedback({ tone: 'success', message: 'Link sent. Open it, then come back here.' });
  }

  async function checkVerification() {
    const result = await auth.refreshUser();
    if (!result.isSuccess)
      return setFeedback({ tone: 'error', message: AUTH_FAILURE_MESSAGES[result.failure] });
    setFeedback({
      tone: 'warning',
      message: 'Not verified yet. Open the link in the email first.',
    });
  }

  if (isEmailVerified) return null;
  return (
    <Panel label="Invited to a library?">
      <Text>Verify {email} and the library will appear here.</Text>
      {feedback && <Banner {...feedback} />}
      <Columns>
        <Button
          compact
          variant={hasSentLink ? 'outline' : 'primary'}
          label={hasSentLink ? 'Resend link' : 'Send link'}
          onPress={sendLink}
        />
        <Button
          compact
          variant={hasSentLink ? 'primary' : 'outline'}
          label="I’ve verified"
          onPress={checkVerification}
        />
      </Columns>
    </Panel>
  );
}
