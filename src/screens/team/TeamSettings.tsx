import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { TEAM_ROLE_NAMES } from '@core/messages/team';
import { mayInTeam } from '@core/rules/team-roles';
import type { Team } from '@core/schemas/team';
import { refreshTeams } from '@/api/teams';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useLocale, useTexts } from '@/contexts/language';
import { API_TOKEN_TEXTS, WEBHOOK_TEXTS } from '@/lang/integrations';
import { TEAM_TEXTS } from '@/lang/team';
import { USAGE_TEXTS } from '@/lang/usage';
import { routes } from '@/routes';
import { LeaveRow } from './LeaveRow';
import { Members } from './Members';
import { MoveAllRow } from './MoveAllRow';
import { NameRow } from './NameRow';
import { ROLE_ICONS } from './RoleChoices';
import { LogoRow } from './LogoRow';

function LinkRow({ to, ...row }: { icon: IconName; title: string; to: Href }): ReactNode {
  return <Row {...row} chevron onPress={() => router.navigate(to)} />;
}

export function TeamSettings({ team }: { team: Team }): ReactNode {
  const { id, role } = team;
  const t = useTexts(TEAM_TEXTS);
  const locale = useLocale();
  const isAdmin = mayInTeam('administer', role);

  return (
    <Screen onRefresh={refreshTeams}>
      <Hero icon="business" tone="primary" title={team.name} logoUrl={team.logoUrl}>
        <Pill raised tone="primary" icon={ROLE_ICONS[role]} label={TEAM_ROLE_NAMES[role][locale]} />
      </Hero>
      {team.suspended && <Notice tone="bad" message={ERROR_MESSAGES.team_suspended[locale]} />}
      <Members team={team} />
      {mayInTeam('oversee', role) && (
        <Card>
          {isAdmin && <NameRow team={team} />}
          {isAdmin && <LogoRow team={team} />}
          <LinkRow
            icon="bar-chart-outline"
            title={USAGE_TEXTS.title[locale]}
            to={routes.usage(id)}
          />
          {isAdmin && <LinkRow icon="time-outline" title={t.log} to={routes.teamLog(id)} />}
        </Card>
      )}
      {isAdmin && (
        <Card>
          <LinkRow
            icon="code-slash-outline"
            title={API_TOKEN_TEXTS.title[locale]}
            to={routes.teamApiTokens(id)}
          />
          <LinkRow
            icon="git-network-outline"
            title={WEBHOOK_TEXTS.title[locale]}
            to={routes.teamWebhooks(id)}
          />
        </Card>
      )}
      <Card>
        <MoveAllRow team={team} />
        <LeaveRow teamId={id} />
      </Card>
    </Screen>
  );
}
