import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TEAM_ROLE_NAMES } from '@core/messages/team';
import type { TeamList } from '@core/schemas/team';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { TEAM_TEXTS } from '@/lang/team';
import { routes } from '@/routes';

export function hasNoTeams({ items, invitations }: TeamList): boolean {
  return items.length + invitations.length === 0;
}

/** The account's invitations and teams, then any further row. */
export function TeamRows({ list, children }: { list?: TeamList; children?: ReactNode }): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const roles = useTexts(TEAM_ROLE_NAMES);
  return (
    <Card>
      {list?.invitations.map(({ teamId, teamName, inviterName }) => (
        <Row
          key={teamId}
          icon="mail-unread-outline"
          iconTone="primary"
          title={teamName}
          subtitle={t.invitationFrom(inviterName)}
          subtitleTone="primary"
          chevron
          onPress={() => router.navigate(routes.team(teamId))}
        />
      ))}
      {list?.items.map(({ id, name, role }) => (
        <Row
          key={id}
          icon="business-outline"
          title={name}
          subtitle={roles[role]}
          chevron
          onPress={() => router.navigate(routes.team(id))}
        />
      ))}
      {children}
    </Card>
  );
}
