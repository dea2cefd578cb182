import type { ReactNode } from 'react';
import { View } from 'react-native';
import { displayEmail } from '@core/email';
import type { Sender } from '@core/schemas/inbox';
import { useSenders } from '@/api/inbox';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { FILTER_TEXTS } from '@/lang/inbox-filters';

interface Props {
  teamId: string | undefined;
  value: Sender | undefined;
  onChange: (sender: Sender | undefined) => void;
}

export function SenderChoice({ teamId, value, onChange }: Props): ReactNode {
  const t = useTexts(FILTER_TEXTS);
  const query = useSenders(teamId);
  return (
    <QueryState query={query}>
      {senders => (
        <View role="radiogroup" aria-label={t.sender}>
          <Card inner>
            <Row
              icon="people-outline"
              title={t.anyone}
              checked={!value}
              onPress={() => onChange(undefined)}
            />
            {senders.map(sender => (
              <Row
                key={sender.id}
                icon="person-outline"
                title={sender.name}
                subtitle={displayEmail(sender.email)}
                checked={sender.id === value?.id}
                onPress={() => onChange(sender)}
              />
            ))}
          </Card>
        </View>
      )}
    </QueryState>
  );
}
