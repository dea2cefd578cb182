import type { ReactNode } from 'react';
import { displayEmail } from '@core/email';
import { TEAM_ROLE_NAMES, TEAM_ROLE_RIGHTS } from '@core/messages/team';
import type { TeamInvitation } from '@core/schemas/team';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Hero } from '@/components/Hero';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { TextButton } from '@/components/TextButton';
import { useGoBack } from '@/components/use-go-back';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useChooseTeam } from '@/features/teams/use-current-team';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { TEAM_TEXTS } from '@/lang/team';

export function Invitation({ invitation }: { invitation: TeamInvitation }): ReactNode {
  const { teamId: id, teamName, role, inviterName, inviterEmail } = invitation;
  const t = useTexts(TEAM_TEXTS);
  const roles = useTexts(TEAM_ROLE_NAMES);
  const rights = useTexts(TEAM_ROLE_RIGHTS);
  const sheet = useSheets<'decline'>();
  const goBack = useGoBack();
  const chooseTeam = useChooseTeam();
  const joining = useTeamWrite(
    write => write('joinTeam', { id }),
    () => chooseTeam(id),
  );
  const declining = useTeamWrite(write => write('declineTeam', { id }), goBack);

  return (
    <Screen
      footer={
        <>
          <SubmitButton label={t.accept} mutation={joining} onPress={joining.mutate} />
          <TextButton
            label={t.decline}
            disabled={joining.isPending}
            onPress={() => sheet.open('decline')}
          />
        </>
      }
    >
      <Hero icon="people" tone="primary" lead={t.invitesYouTo(inviterName)} title={teamName} />
      <Card>
        <Row icon="mail-outline" title={t.invitedBy} subtitle={displayEmail(inviterEmail)} />
        <Row icon="id-card-outline" title={t.yourRole(roles[role])} subtitle={rights[role]} />
        <Row icon="lock-closed-outline" title={t.staysYours} subtitle={t.staysYoursHint} />
      </Card>
      <ConfirmSheet
        {...sheet.props}
        title={t.declineQuestion}
        message={t.declineWarning}
        confirmLabel={t.decline}
        destructive
        needsConnection
        busy={declining.isPending}
        error={declining.error}
        onConfirm={declining.mutate}
      />
    </Screen>
  );
}
