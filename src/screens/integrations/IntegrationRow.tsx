import type { ReactNode } from 'react';
import { useMembers } from '@/api/teams';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { joinWithDots } from '@/lang/texts';
import type { Integration } from './integration';

interface Props<Item extends { id: string; creatorId: string }> {
  integration: Integration<Item>;
  item: Item;
  onRemove: () => void;
}

export function IntegrationRow<Item extends { id: string; creatorId: string }>({
  integration,
  item,
  onRemove,
}: Props<Item>): ReactNode {
  const t = useTexts(integration.texts);
  const { name, state, failing } = integration.describe(item);
  const { data: members } = useMembers(integration.teamId);
  const creator = members?.find(({ userId }) => userId === item.creatorId);
  const tone = failing ? 'bad' : 'neutral';

  return (
    <Row
      icon={failing ? 'alert-circle-outline' : integration.icon}
      iconTone={tone}
      title={name}
      subtitle={joinWithDots(creator?.name, state)}
      subtitleTone={tone}
      trailing={
        <TextButton
          tone="bad"
          label={t.remove}
          accessibilityLabel={`${t.remove} ${name}`}
          onPress={onRemove}
        />
      }
    />
  );
}
