import type { ReactNode } from 'react';
import { NewWebhook } from '@core/schemas/integration';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useFormat, useTexts } from '@/contexts/language';
import { INTEGRATION_STATE_TEXTS, WEBHOOK_TEXTS, TEAM_WEBHOOK_TEXTS } from '@/lang/integrations';
import { joinWithDots } from '@/lang/texts';
import { IntegrationScreen } from './IntegrationScreen';

/** A team's or, without one, the account's own. */
export function WebhooksScreen({ teamId }: { teamId?: string }): ReactNode {
  const t = useTexts(INTEGRATION_STATE_TEXTS);
  const format = useFormat();
  return (
    <IntegrationScreen
      teamId={teamId}
      texts={teamId ? TEAM_WEBHOOK_TEXTS : WEBHOOK_TEXTS}
      icon="git-network-outline"
      queryKey={[...queryKeys.webhooks, teamId]}
      list={() => api('listWebhooks', { query: { teamId } })}
      describe={({ url: name, lastAttemptAt, lastAttemptFailure: failure, ...webhook }) => {
        if (!lastAttemptAt) return { name, state: t.nothingSent };
        const time = format.dateTime(lastAttemptAt);
        if (webhook.lastAttemptDelivered) return { name, state: t.delivered(time) };
        const cause =
          failure === 'status' ? t.answered(webhook.lastAttemptStatus) : failure && t[failure];
        return { name, state: joinWithDots(t.failed(time), cause), failing: true };
      }}
      input={{ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
      schema={NewWebhook.entries.url}
      create={async (write, url) =>
        (await write('createWebhook', { body: { url, teamId } })).secret
      }
      remove={(write, id) => write('deleteWebhook', { id })}
    />
  );
}
