import type { ReactNode } from 'react';
import { View } from 'react-native';
import { displayEmail } from '@core/email';
import type { Holdings, Member } from '@core/schemas/team';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { REMOVAL_TEXTS } from '@/lang/team';
import { joinWithDots } from '@/lang/texts';
import { ROLE_ICONS } from './RoleChoices';

const KINDS = ['inProgress', 'finished', 'drafts'] as const;

interface Props {
  holdings: Holdings;
  candidates: Member[];
  heirId: string | undefined;
  onChoose: (heirId: string) => void;
}

export function HeirChoices({ holdings, candidates, heirId, onChoose }: Props): ReactNode {
  const t = useTexts(REMOVAL_TEXTS);
  const held = KINDS.filter(kind => holdings[kind] > 0);
  if (held.length === 0) {
    return (
      <Text variant="detail" tone="neutral" center>
        {t.nothingPasses}
      </Text>
    );
  }

  const title = t.whoTakes(held.reduce((sum, kind) => sum + holdings[kind], 0));
  return (
    <>
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="neutral">
          {joinWithDots(...held.map(kind => t[kind](holdings[kind])))}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title}>
        <Card inner>
          {candidates.map(({ id, name, email, role }) => (
            <Row
              key={id}
              icon={ROLE_ICONS[role]}
              title={name ?? email}
              subtitle={displayEmail(email)}
              checked={id === heirId}
              onPress={() => onChoose(id)}
            />
          ))}
        </Card>
      </View>
    </>
  );
}
