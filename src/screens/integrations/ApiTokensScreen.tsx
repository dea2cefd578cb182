import type { ReactNode } from 'react';
import { NewApiToken } from '@core/schemas/integration';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useFormat, useTexts } from '@/contexts/language';
import {
  API_TOKEN_TEXTS,
  INTEGRATION_STATE_TEXTS,
  TEAM_API_TOKEN_TEXTS,
} from '@/lang/integrations';
import { joinWithDots } from '@/lang/texts';
import { IntegrationScreen } from './IntegrationScreen';

/** A team's or, without one, the account's own. */
export function ApiTokensScreen({ teamId }: { teamId?: string }): ReactNode {
  const t = useTexts(INTEGRATION_STATE_TEXTS);
  const format = useFormat();
  return (
    <IntegrationScreen
      teamId={teamId}
      texts={teamId ? TEAM_API_TOKEN_TEXTS : API_TOKEN_TEXTS}
      icon="code-slash-outline"
      queryKey={[...queryKeys.apiTokens, teamId]}
      list={() => api('listApiTokens', { query: { teamId } })}
      describe={({ name, createdAt, lastUsedAt }) => ({
        name,
        state: joinWithDots(
          t.created(format.date(createdAt)),
          lastUsedAt ? t.lastUsed(format.dateTime(lastUsedAt)) : t.neverUsed,
        ),
      })}
      input={{ autoCapitalize: 'sentences' }}
      schema={NewApiToken.entries.name}
      create={async (write, name) =>
        (await write('createApiToken', { body: { name, teamId } })).token
      }
      remove={(write, id) => write('revokeApiToken', { id })}
    />
  );
}
