import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import type { Integration } from './integration';

interface Props<Item extends { id: string }> {
  integration: Integration<Item>;
  item: Item;
  onRemove: () => void;
}

export function IntegrationRow<Item extends { id: string }>({
  integration,
  item,
  onRemove,
}: Props<Item>): ReactNode {
  const t = useTexts(integration.texts);
  const { name, state, failing } = integration.describe(item);
  const tone = failing ? 'bad' : 'neutral';

  return (
    <Row
      icon={failing ? 'alert-circle-outline' : integration.icon}
      iconTone={tone}
      title={name}
      subtitle={state}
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
