import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { useWriter } from '@/api/writes';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { useMinutesUntilReminder } from './use-minutes-until-reminder';

interface Props {
  envelope: Envelope;
  onShareLink: () => void;
}

/** What a sender does most while waiting. A phone has room for it only in the menu. */
export function ChaseFooter({ envelope, onShareLink }: Props): ReactNode {
  const t = useTexts(ENVELOPE_MENU_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const write = useWriter();
  const reminder = useMutation({ mutationFn: () => write('remindEnvelope', { id: envelope.id }) });
  const minutes = useMinutesUntilReminder(envelope);
  const whyNot = useOnline() ? minutes > 0 && t.remindAgainIn(minutes) : needsConnection;

  return (
    <>
      {minutes === 0 && <ErrorNotice error={reminder.error} />}
      {envelope.sendMail && whyNot && (
        <Text variant="caption" tone="neutral" center aria-live="polite">
          {whyNot}
        </Text>
      )}
      <ButtonRow>
        {envelope.sendMail && (
          <Button
            variant="secondary"
            icon="notifications-outline"
            label={t.remindShort}
            busy={reminder.isPending}
            disabled={Boolean(whyNot)}
            onPress={() => reminder.mutate()}
          />
        )}
        {envelope.participants.some(one => one.invitationUrl) && (
          <Button
            variant="secondary"
            icon="link-outline"
            label={t.linksShort}
            onPress={onShareLink}
          />
        )}
      </ButtonRow>
    </>
  );
}
