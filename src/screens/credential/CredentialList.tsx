import type { ReactNode } from 'react';
import { credentialId, type LocalCredential } from '@core/credential/local-credential';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { CredentialSummaryRow } from '@/features/credential/CredentialSummaryRow';
import { CustodyNote } from '@/features/credential/CustodyNote';
import { CREDENTIAL_TEXTS } from '@/lang/credential';

interface Props {
  saved: readonly LocalCredential[];
  onOpen: (id: string) => void;
  onAdd: () => void;
}

export function CredentialList({ saved, onOpen, onAdd }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const byHolder = [...saved].sort((a, b) =>
    a.facts.holderName.localeCompare(b.facts.holderName, 'es'),
  );
  return (
    <Screen footer={<Button icon="add" label={t.addAnother} onPress={onAdd} />}>
      <Hero icon="key" tone="primary" title={t.allYours} subtitle={t.oneThatFits} />
      <Card>
        {byHolder.map(credential => (
          <CredentialSummaryRow
            chevron
            key={credentialId(credential)}
            credential={credential}
            onPress={() => onOpen(credentialId(credential))}
          />
        ))}
      </Card>
      <CustodyNote />
    </Screen>
  );
}
