import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { bestFirst } from '@core/credential/choose-credential';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { useCredentials } from '@/features/credential/use-credentials';
import { useValidity } from '@/features/credential/use-validity';
import { awaitingRenewal } from '@/features/credential/validity';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { routes } from '@/routes';

export function CredentialRow(): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const router = useRouter();
  const describe = useValidity();
  const { data: saved } = useCredentials();
  const shown = saved && (awaitingRenewal(saved, new Date())[0] ?? bestFirst(saved, new Date())[0]);
  const validity = shown && describe(shown);

  function subtitle(): string | null {
    if (!saved) return null;
    return saved.length > 1 ? t.count(saved.length) : (validity?.labelWithDate ?? t.notAdded);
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
