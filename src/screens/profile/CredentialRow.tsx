import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { useCredential } from '@/features/credential/use-credential';
import { useValidity } from '@/features/credential/use-validity';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { routes } from '@/routes';

export function CredentialRow(): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const router = useRouter();
  const describe = useValidity();
  const { data: credential } = useCredential();
  const validity = credential && describe(credential.facts);
  return (
    <Row
      chevron
      icon="key-outline"
      title={t.name}
      subtitle={credential === null ? t.notAdded : validity?.labelWithDate}
      status={validity && <Pill {...validity.look} label={validity.word} />}
      onPress={() => router.push(routes.credential)}
    />
  );
}
