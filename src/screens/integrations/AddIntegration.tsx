import { useState, type ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { FieldSheet } from '@/components/FieldSheet';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import type { Integration } from './integration';
import { SecretSheet } from './SecretSheet';

interface Props<Item extends { id: string }> {
  integration: Integration<Item>;
  /** Returns the secret. */
  create: (typed: string) => Promise<string>;
}

export function AddIntegration<Item extends { id: string }>({
  integration,
  create,
}: Props<Item>): ReactNode {
  const t = useTexts(integration.texts);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const [form, setForm] = useState<'open' | 'closing' | 'closed'>('closed');
  const [secret, setSecret] = useState<string | null>(null);

  return (
    <>
      <Button
        icon="add"
        label={t.add}
        disabledReason={online ? null : needsConnection}
        onPress={() => setForm('open')}
      />
      <FieldSheet
        visible={form === 'open'}
        title={t.add}
        field={{ label: t.field, hint: t.fieldHint, ...integration.input }}
        schema={integration.schema}
        submitLabel={t.create}
        onSubmit={async typed => setSecret(await create(typed))}
        onClose={() => setForm(state => (state === 'open' ? 'closing' : state))}
        onClosed={() => setForm('closed')}
      />
      {secret && form === 'closed' ? (
        <SecretSheet title={t.secret} secret={secret} onClosed={() => setSecret(null)} />
      ) : null}
    </>
  );
}
