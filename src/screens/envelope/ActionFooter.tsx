import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { routes } from '@/routes';

interface Props {
  id: string;
  action: 'sign' | 'approve' | 'package';
  onReject: () => void;
}

export function ActionFooter({ id, action, onReject }: Props): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const offline = !useOnline();
  const proceed = (): void => router.navigate(routes[action](id));

  if (action === 'package') return <Button icon="ribbon" label={t.openPackage} onPress={proceed} />;
  return (
    <>
      {offline && (
        <Text variant="caption" tone="neutral" center>
          {common.needsConnection}
        </Text>
      )}
      <ButtonRow>
        <Button variant="danger" label={t.reject} disabled={offline} onPress={onReject} />
        <Button icon="create" label={t[action]} disabled={offline} onPress={proceed} />
      </ButtonRow>
    </>
  );
}
