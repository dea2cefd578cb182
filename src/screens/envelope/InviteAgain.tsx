import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { displayEmail } from '@core/email';
import type { Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';
import { INVITE_AGAIN_TEXTS } from '@/lang/account-data';

interface Props {
  participant: Participant;
  onInvited: () => void;
}

/** For a participant whose account was closed, where the address itself is still right. */
export function InviteAgain({ participant, onInvited }: Props): ReactNode {
  const t = useTexts(INVITE_AGAIN_TEXTS);
  const write = useWriter();
  const { id: participantId, envelopeId: id, email, warnings } = participant;
  const inviting = useMutation({
    mutationFn: () => write('inviteAgain', { id, participantId }),
    onSuccess: () => onInvited(),
  });
  if (!warnings.includes('account_closed')) return null;

  return (
    <>
      <Notice tone="waiting" message={t.advice(displayEmail(email))} />
      <ErrorNotice error={inviting.error} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t.inviteAgain}
        busy={inviting.isPending}
        onPress={() => inviting.mutate()}
      />
    </>
  );
}
