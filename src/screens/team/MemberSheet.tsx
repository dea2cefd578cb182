import { useState, type ReactNode } from 'react';
import type { ApiClient } from '@core/api/client';
import { displayEmail } from '@core/email';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { otherAdminOf } from '@core/rules/team-roles';
import type { Member } from '@core/schemas/team';
import { useMembers } from '@/api/teams';
import { Card } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import type { SheetControl } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { COMMON_TEXTS } from '@/lang/common';
import { REMOVAL_TEXTS, TEAM_TEXTS } from '@/lang/team';
import { RoleChoices } from './RoleChoices';
import { useHoldings } from './use-holdings';
import { WhatEnds } from './WhatEnds';

interface Props {
  sheet: SheetControl;
  teamId: string;
  member: Member;
  onRemove: (member: Member) => void;
}

type Change = (write: ApiClient) => Promise<unknown>;

/** What an admin can do about one member or invitation. */
export function MemberSheet({ sheet, teamId: id, member: opened, onRemove }: Props): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const { remove, leave } = useTexts(REMOVAL_TEXTS);
  const { save } = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const account = useAccount();
  const { data: members = [] } = useMembers(id);
  // They may accept, or another admin change their role, while this is open.
  const member = members.find(each => each.id === opened.id) ?? opened;
  const { id: memberId, email } = member;
  const { data: holdings } = useHoldings(id, memberId);
  const [role = member.role, setRole] = useState<Member['role']>();
  const change = useTeamWrite(
    (write, run: Change) => run(write),
    () => sheet.close(),
  );
  const isLastAdmin = !otherAdminOf(members, member);
  const busy = change.isPending || change.isSuccess;

  return (
    <FormSheet
      sheet={sheet}
      title={member.name ?? displayEmail(email)}
      submitLabel={save}
      dirty={role !== member.role}
      mutation={change}
      onSubmit={() =>
        change.mutate(write => write('updateMember', { id, memberId, body: { role } }))
      }
    >
      <RoleChoices value={role} onChange={setRole} disabled={isLastAdmin} />
      {holdings && role !== 'admin' && <WhatEnds holdings={holdings} />}
      {isLastAdmin && <Notice tone="neutral" message={ERROR_MESSAGES.last_admin[locale]} />}
      {!isLastAdmin && member.userId && (
        <Card inner>
          <Row
            icon="person-remove-outline"
            tone="bad"
            title={member.userId === account.id ? leave : remove}
            disabled={busy}
            onPress={() => onRemove(member)}
          />
        </Card>
      )}
      {!member.userId && (
        <Card inner>
          <Row
            icon="mail-outline"
            title={t.inviteAgain}
            disabled={busy}
            onPress={() =>
              change.mutate(write => write('inviteMember', { id, body: { email, role } }))
            }
          />
          <Row
            icon="close-circle-outline"
            tone="bad"
            title={t.withdraw}
            disabled={busy}
            onPress={() => change.mutate(write => write('removeMember', { id, memberId }))}
          />
        </Card>
      )}
    </FormSheet>
  );
}
