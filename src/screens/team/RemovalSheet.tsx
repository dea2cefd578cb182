import { useState, type ReactNode } from 'react';
import { displayEmail } from '@core/email';
import { defaultHeirOf } from '@core/rules/team-roles';
import type { Member } from '@core/schemas/team';
import { useMembers } from '@/api/teams';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { QueryState } from '@/components/QueryState';
import { useGoBack } from '@/components/use-go-back';
import type { SheetControl } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { REMOVAL_TEXTS } from '@/lang/team';
import { HeirChoices } from './HeirChoices';
import { useHoldings } from './use-holdings';
import { WhatEnds } from './WhatEnds';

interface Props {
  sheet: SheetControl;
  teamId: string;
  member: Member;
}

/** Removes a member, or leaves, in one step: it says what passes to whom, and what ends. */
export function RemovalSheet({ sheet, teamId: id, member }: Props): ReactNode {
  const t = useTexts(REMOVAL_TEXTS);
  const account = useAccount();
  const goBack = useGoBack();
  const { data: members = [] } = useMembers(id);
  const holdings = useHoldings(id, member.id);
  const suggested = defaultHeirOf(members, member, account.id);
  const [heirId, setHeirId] = useState(suggested?.id);
  // The suggested heir comes first, so that nobody confirms one who is out of view.
  const candidates = members
    .filter(each => each.userId && each.id !== member.id)
    .sort((a, b) => Number(b === suggested) - Number(a === suggested));
  const isSelf = member.userId === account.id;
  const removal = useTeamWrite(
    write => write('removeMember', { id, memberId: member.id, query: { heirId } }),
    () => (isSelf ? goBack() : sheet.close()),
  );

  return (
    <ConfirmSheet
      {...sheet.props}
      title={isSelf ? t.leaveQuestion : t.removeQuestion(member.name ?? displayEmail(member.email))}
      message={isSelf ? t.leaveWarning : t.removeWarning}
      confirmLabel={isSelf ? t.confirmLeaving : t.confirmRemoval}
      destructive
      needsConnection
      disabled={!holdings.data}
      busy={removal.isPending || removal.isSuccess}
      error={removal.error}
      onConfirm={removal.mutate}
    >
      <QueryState query={holdings}>
        {held => (
          <>
            <WhatEnds holdings={held} />
            <HeirChoices
              holdings={held}
              candidates={candidates}
              heirId={heirId}
              onChoose={setHeirId}
            />
          </>
        )}
      </QueryState>
    </ConfirmSheet>
  );
}
