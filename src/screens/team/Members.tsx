import { useState, type ReactNode } from 'react';
import { displayEmail } from '@core/email';
import { TEAM_ROLE_NAMES } from '@core/messages/team';
import { mayInTeam } from '@core/rules/team-roles';
import type { Member, Team } from '@core/schemas/team';
import { useMembers } from '@/api/teams';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useSheets } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { TEAM_TEXTS } from '@/lang/team';
import { joinWithDots } from '@/lang/texts';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { RemovalSheet } from './RemovalSheet';
import { ROLE_ICONS } from './RoleChoices';

/** More would push the team's settings out of reach. */
const SHOWN_AT_FIRST = 8;

type MembersSheet = { kind: 'invite' } | { kind: 'member' | 'removal'; member: Member };

/** Those who are still invited come first, the latest on top, and then the rest by name. */
function inShownOrder(members: Member[], locale: string): Member[] {
  return [...members].reverse().sort((a, b) => (a.name ?? '').localeCompare(b.name ?? '', locale));
}

export function Members({ team }: { team: Team }): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const locale = useLocale();
  const account = useAccount();
  const query = useMembers(team.id);
  const sheets = useSheets<MembersSheet>();
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const isAdmin = mayInTeam('administer', team.role);
  const { current, key } = sheets;

  function describe({ userId, email, role }: Member): string {
    const roleName = TEAM_ROLE_NAMES[role][locale];
    if (!userId) return joinWithDots(roleName, t.notAccepted);
    return `${joinWithDots(roleName, userId === account.id && t.you)}\n${displayEmail(email)}`;
  }

  return (
    <Section icon="people-outline" title={t.members}>
      <QueryState query={query}>
        {members => (
          <Card>
            {isAdmin && (
              <Row
                icon="person-add-outline"
                tone="primary"
                title={t.invite}
                onPress={() => sheets.open({ kind: 'invite' })}
              />
            )}
            {inShownOrder(members, locale)
              .slice(0, shownCount)
              .map(member => (
                <Row
                  key={member.id}
                  icon={member.userId ? ROLE_ICONS[member.role] : 'mail-outline'}
                  title={member.name ?? displayEmail(member.email)}
                  subtitle={describe(member)}
                  subtitleTone={member.userId ? 'neutral' : 'waiting'}
                  chevron={isAdmin}
                  onPress={isAdmin ? () => sheets.open({ kind: 'member', member }) : undefined}
                />
              ))}
            {members.length > shownCount && (
              <Row
                icon="ellipsis-horizontal"
                tone="primary"
                title={t.showAll(members.length)}
                onPress={() => setShownCount(Infinity)}
              />
            )}
          </Card>
        )}
      </QueryState>
      {current?.kind === 'invite' && <InviteSheet key={key} sheet={sheets} teamId={team.id} />}
      {current?.kind === 'member' && (
        <MemberSheet
          key={key}
          sheet={sheets}
          teamId={team.id}
          member={current.member}
          onRemove={member => sheets.open({ kind: 'removal', member })}
        />
      )}
      {current?.kind === 'removal' && (
        <RemovalSheet key={key} sheet={sheets} teamId={team.id} member={current.member} />
      )}
    </Section>
  );
}
