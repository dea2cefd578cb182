import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { SECRET_TEXTS } from '@/lang/integrations';

interface Props {
  title: string;
  secret: string;
  onClosed: () => void;
}

/** Shows a secret for the only time, so a stray tap does not close it. */
export function SecretSheet({ title, secret, onClosed }: Props): ReactNode {
  const t = useTexts(SECRET_TEXTS);
  const { done } = useTexts(COMMON_TEXTS);
  const [visible, setVisible] = useState(true);
  const [copied, setCopied] = useState(false);
  const close = (): void => setVisible(false);
  return (
    <Sheet
      visible={visible}
      title={title}
      dismissible={false}
      onClose={close}
      onClosed={onClosed}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={done} onPress={close} />
          <Button
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={copied ? t.copied : t.copy}
            onPress={async () => setCopied(await setStringAsync(secret))}
          />
        </ButtonRow>
      }
    >
      <Card inner padded>
        <Text selectable variant="mono" testID="secret">
          {secret}
        </Text>
      </Card>
      <Notice tone="waiting" message={t.shownOnce} />
    </Sheet>
  );
}
