import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { useCredentials } from '@/features/credential/use-credentials';
import { useValidity } from '@/features/credential/use-validity';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { routes } from '@/routes';

export function CredentialRow(): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const router = useRouter();
  const describe = useValidity();
  const validities = useCredentials().data?.map(describe);
  // Of several, the one that needs a look speaks.
  const validity = validities?.find(({ advice }) => advice !== null) ?? validities?.[0];

  function subtitle(): string | null {
    if (!validities) return null;
    return validities.length > 1
      ? t.count(validities.length)
      : (validity?.labelWithDate ?? t.notAdded);
  }

  return (
    <Row
      chevron
      icon="key-outline"
      title={t.name}
      subtitle={subtitle()}
      status={validity && <Pill {...validity.look} label={validity.word} />}
      onPress={() => router.push(routes.credential)}
    />
  );
}
