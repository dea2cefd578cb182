import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { LacreError } from '@core/errors';
import type { Invitation } from '@core/schemas/invitation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { OperatorNote } from '@/features/account/OperatorNote';
import { sendCode, type Addressee } from '@/features/sign-in/sent-code';
import { INVITATION_TEXTS } from '@/lang/invitation';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { routes } from '@/routes';
import { InvitationSummary } from './InvitationSummary';
import type { InvitationLink } from './use-invitation';

interface Props extends InvitationLink {
  invitation: Invitation;
  onSent: (to: Addressee) => void;
}

export function Welcome({ envelopeId, token, invitation, onSent }: Props): ReactNode {
  const t = useTexts(INVITATION_TEXTS);
  const { changeEmail } = useTexts(SIGN_IN_TEXTS);
  const router = useRouter();
  const { isPending, error, mutate } = useMutation({ mutationFn: sendCode, onSuccess: onSent });
  // Someone who got the link by chat cannot retype the address: only the sender can mend it.
  const isRefused = error instanceof LacreError && error.code === 'email_undeliverable';

  return (
    <Screen
      compact
      leading="none"
      footer={
        <>
          {isRefused ? (
            <Notice
              tone="bad"
              message={t.undeliverable(
                invitation.maskedEmail,
                invitation.teamName ?? invitation.senderName,
              )}
            />
          ) : (
            <Text variant="caption" tone="neutral" center>
              {t.codeGoesTo(invitation.maskedEmail)}
            </Text>
          )}
          <SubmitButton
            label={t.sendCode}
            mutation={{ isPending, error: !isRefused && error }}
            onPress={() => mutate({ invitation: token })}
          />
          <TextButton
            label={changeEmail}
            onPress={() => router.push(routes.envelope(envelopeId))}
          />
        </>
      }
    >
      <InvitationSummary invitation={invitation} />
      <OperatorNote />
    </Screen>
  );
}
