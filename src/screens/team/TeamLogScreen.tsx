import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { displayEmail } from '@core/email';
import type { TeamLogType } from '@core/schemas/team';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import type { IconName } from '@/components/Icon';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { ForAdmins } from '@/features/teams/ForAdmins';
import { TEAM_TEXTS } from '@/lang/team';
import { actText, resultTexts } from '@/lang/team-log';
import { joinWithDots } from '@/lang/texts';

const ICONS: Record<TeamLogType, IconName> = {
  founded: 'business-outline',
  renamed: 'create-outline',
  budget_changed: 'bar-chart-outline',
  logo_changed: 'image-outline',
  logo_removed: 'image-outline',
  invited: 'mail-outline',
  invitation_withdrawn: 'close-circle-outline',
  invitation_declined: 'close-circle-outline',
  joined: 'person-add-outline',
  role_changed: 'id-card-outline',
  removed: 'person-remove-outline',
  left: 'exit-outline',
  envelopes_moved: 'arrow-redo-outline',
  token_created: 'code-slash-outline',
  token_revoked: 'code-slash-outline',
  webhook_created: 'git-network-outline',
  webhook_deleted: 'git-network-outline',
};

function TeamLog({ id }: { id: string }): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const locale = useLocale();
  const format = useFormat();
  const log = useInfiniteQuery({
    queryKey: queryKeys.teamLog(id),
    queryFn: ({ pageParam: cursor }) => api('listTeamLog', { id, query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });

  return (
    <Screen title={t.log} onRefresh={log.refetch}>
      <QueryState query={log}>
        {({ pages }) => (
          <Card>
            {pages
              .flatMap(page => page.items)
              .map(entry => (
                <Row
                  key={entry.id}
                  icon={ICONS[entry.type]}
                  title={actText(entry, locale)}
                  subtitle={[
                    joinWithDots(entry.actorName, format.dateTime(entry.createdAt)),
                    displayEmail(entry.actorEmail),
                    ...resultTexts(entry, locale).map(result => `• ${result}`),
                  ].join('\n')}
                />
              ))}
          </Card>
        )}
      </QueryState>
      {log.isFetchNextPageError && <ErrorNotice error={log.error} />}
      {log.hasNextPage && (
        <Button
          variant="secondary"
          label={t.earlier}
          busy={log.isFetchingNextPage}
          onPress={() => void log.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

export function TeamLogScreen(): ReactNode {
  return <ForAdmins>{teamId => <TeamLog id={teamId} />}</ForAdmins>;
}
