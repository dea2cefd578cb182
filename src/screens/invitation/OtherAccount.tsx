import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { displayEmail } from '@core/email';
import type { Invitation } from '@core/schemas/invitation';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useSheets } from '@/components/use-sheets';
import { useAccount, useSession } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { INVITATION_TEXTS } from '@/lang/invitation';
import { PROFILE_TEXTS } from '@/lang/profile';
import { routes } from '@/routes';
import { InvitationSummary } from './InvitationSummary';

interface Props {
  invitation: Invitation;
  /** The envelope's id, where this account can open it in its own right. */
  readableId?: string;
}

export function OtherAccount({ invitation, readableId }: Props): ReactNode {
  const t = useTexts(INVITATION_TEXTS);
  const profile = useTexts(PROFILE_TEXTS);
  const router = useRouter();
  const { email } = useAccount();
  const { signOut } = useSession();
  const sheet = useSheets<'question'>();
  const stay = (): void =>
    readableId ? router.replace(routes.envelope(readableId)) : router.dismissTo(routes.inbox);

  return (
    <Screen
      compact
      leading="none"
      footer={
        <>
          <Notice
            tone="waiting"
            icon="person-circle"
            message={t.otherAccount(invitation.maskedEmail, displayEmail(email))}
          />
          <Button label={t.switchAccount} onPress={() => sheet.open('question')} />
          <TextButton label={t.stay} onPress={stay} />
        </>
      }
    >
      <InvitationSummary invitation={invitation} />
      <ConfirmSheet
        {...sheet.props}
        title={profile.signOutQuestion}
        message={profile.signOutWarning}
        confirmLabel={profile.signOut}
        destructive
        onConfirm={() => sheet.close(signOut)}
      />
    </Screen>
  );
}
