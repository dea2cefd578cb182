import type { ReactNode } from 'react';
import { NewWebhook } from '@core/schemas/integration';
import { api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useFormat, useTexts } from '@/contexts/language';
import { INTEGRATION_STATE_TEXTS, WEBHOOK_TEXTS } from '@/lang/integrations';
import { IntegrationScreen } from './IntegrationScreen';

export function WebhooksScreen(): ReactNode {
  const t = useTexts(INTEGRATION_STATE_TEXTS);
  const format = useFormat();
  return (
    <IntegrationScreen
      texts={WEBHOOK_TEXTS}
      icon="git-network-outline"
      queryKey={queryKeys.webhooks}
      list={() => api('listWebhooks')}
      describe={({ url: name, lastAttemptAt, lastAttemptDelivered }) => {
        if (!lastAttemptAt) return { name, state: t.nothingSent };
        const outcome = lastAttemptDelivered ? t.delivered : t.failed;
        return {
          name,
          state: outcome(format.dateTime(lastAttemptAt)),
          failing: !lastAttemptDelivered,
        };
      }}
      input={{ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
      schema={NewWebhook.entries.url}
      create={async url => (await api('createWebhook', { body: { url } })).secret}
      remove={id => api('deleteWebhook', { id })}
    />
  );
}
