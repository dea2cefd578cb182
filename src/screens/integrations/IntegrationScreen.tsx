import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { AddIntegration } from './AddIntegration';
import type { Integration } from './integration';
import { IntegrationRow } from './IntegrationRow';

export function IntegrationScreen<Item extends { id: string }>(
  integration: Integration<Item>,
): ReactNode {
  const t = useTexts(integration.texts);
  const query = useQuery({ queryKey: integration.queryKey, queryFn: integration.list });
  return (
    <Screen
      title={t.title}
      onRefresh={query.refetch}
      footer={<AddIntegration integration={integration} onAdded={query.refetch} />}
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
                    onRemoved={query.refetch}
                  />
                ))}
              </Card>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
