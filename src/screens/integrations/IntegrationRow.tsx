import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import type { Integration } from './integration';

interface Props<Item extends { id: string }> {
  integration: Integration<Item>;
  item: Item;
  onRemoved: () => void;
}

export function IntegrationRow<Item extends { id: string }>({
  integration,
  item,
  onRemoved,
}: Props<Item>): ReactNode {
  const t = useTexts(integration.texts);
  const { name, state, failing } = integration.describe(item);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const removal = useMutation({ mutationFn: () => integration.remove(item.id), onSuccess: close });
  const tone = failing ? 'bad' : 'neutral';

  return (
    <>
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
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        visible={asking}
        title={t.removeQuestion}
        message={t.removeWarning(name)}
        confirmLabel={t.remove}
        destructive
        needsConnection
        busy={removal.isPending}
        error={removal.error}
        onConfirm={removal.mutate}
        onClose={close}
        onClosed={() => removal.isSuccess && onRemoved()}
      />
    </>
  );
}
