import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { routes } from '@/routes';

interface Props {
  replacing: boolean;
  variant?: 'primary' | 'secondary';
}

export function AddCredentialButton({ replacing, variant }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const router = useRouter();
  return (
    <Button
      icon="key"
      variant={variant}
      label={replacing ? t.addAnother : t.add}
      onPress={() => router.push(routes.credentialForSigning)}
    />
  );
}
