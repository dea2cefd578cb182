import type { ReactNode } from 'react';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { otherAdminOf } from '@core/rules/team-roles';
import type { Member } from '@core/schemas/team';
import { useMembers } from '@/api/teams';
import { Row } from '@/components/Row';
import { useSheets } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { REMOVAL_TEXTS } from '@/lang/team';
import { RemovalSheet } from './RemovalSheet';

export function LeaveRow({ teamId }: { teamId: string }): ReactNode {
  const t = useTexts(REMOVAL_TEXTS);
  const locale = useLocale();
  const account = useAccount();
  const { data: members = [] } = useMembers(teamId);
  const sheet = useSheets<Member>();
  const own = members.find(({ userId }) => userId === account.id);
  const mayLeave = own && otherAdminOf(members, own);

  return (
    <>
      <Row
        icon="exit-outline"
        tone={mayLeave ? 'bad' : 'neutral'}
        title={t.leave}
        subtitle={own && !mayLeave ? ERROR_MESSAGES.last_admin[locale] : null}
        onPress={mayLeave && (() => sheet.open(own))}
      />
      {sheet.current && (
        <RemovalSheet key={sheet.key} sheet={sheet} teamId={teamId} member={sheet.current} />
      )}
    </>
  );
}
