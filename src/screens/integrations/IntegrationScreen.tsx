import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { readAgain } from '@/api/query-client';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { AddIntegration } from './AddIntegration';
import type { Integration } from './integration';
import { IntegrationRow } from './IntegrationRow';
import { RemoveSheet } from './RemoveSheet';

export function IntegrationScreen<Item extends { id: string; creatorId: string }>(
  integration: Integration<Item>,
): ReactNode {
  const t = useTexts(integration.texts);
  const query = useQuery({ queryKey: integration.queryKey, queryFn: integration.list });
  const removal = useSheets<Item>();
  const { current: doomed } = removal;
  // One writer for both, so that a retry never reveals the secret of something removed since.
  const write = useWriter();
  const refresh = (): void => void readAgain(integration.queryKey);

  return (
    <Screen
      title={t.title}
      onRefresh={query.refetch}
      footer={
        <AddIntegration
          integration={integration}
          create={typed => integration.create(write, typed).finally(refresh)}
        />
      }
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={integration.icon} title={t.none} message={t.purpose} />
          ) : (
            <>
              <Text variant="detail" tone="neutral">
                {t.purpose}
              </Text>
              <Card>
                {items.map(item => (
                  <IntegrationRow
                    key={item.id}
                    integration={integration}
                    item={item}
                    onRemove={() => removal.open(item)}
                  />
                ))}
              </Card>
            </>
          )
        }
      </QueryState>
      {doomed && (
        <RemoveSheet
          key={removal.key}
          sheet={removal}
          texts={integration.texts}
          name={integration.describe(doomed).name}
          remove={() => integration.remove(write, doomed.id).finally(refresh)}
        />
      )}
    </Screen>
  );
}
