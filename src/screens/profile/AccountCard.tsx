import { useState, type ReactNode } from 'react';
import { displayEmail } from '@core/email';
import { UserChanges } from '@core/schemas/account';
import { Card } from '@/components/Card';
import { FieldSheet } from '@/components/FieldSheet';
import { Row } from '@/components/Row';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { useUpdateAccount } from '@/features/account/use-update-account';
import { COMMON_TEXTS } from '@/lang/common';
import { PROFILE_TEXTS } from '@/lang/profile';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';

export function AccountCard(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const { fullName, whyName } = useTexts(SIGN_IN_TEXTS);
  const { save } = useTexts(COMMON_TEXTS);
  const account = useAccount();
  const { mutateAsync: update } = useUpdateAccount();
  const [editing, setEditing] = useState<'fullName' | 'taxId' | null>(null);
  const close = (): void => setEditing(null);

  return (
    <>
      <Card>
        <Row
          icon="person-outline"
          title={account.fullName}
          subtitle={displayEmail(account.email)}
          chevron
          onPress={() => setEditing('fullName')}
        />
        <Row
          icon="card-outline"
          title={t.defaultTaxId}
          subtitle={account.taxId ?? t.notSet}
          chevron
          onPress={() => setEditing('taxId')}
        />
      </Card>
      <FieldSheet
        visible={editing === 'fullName'}
        title={t.nameTitle}
        field={{ label: fullName, hint: whyName, autoComplete: 'name', autoCapitalize: 'words' }}
        schema={UserChanges.entries.fullName.wrapped}
        value={account.fullName}
        submitLabel={save}
        onSubmit={name => update({ fullName: name })}
        onClose={close}
      />
      <FieldSheet
        visible={editing === 'taxId'}
        title={t.defaultTaxId}
        field={{
          label: t.taxId,
          hint: t.taxIdHint,
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        schema={UserChanges.entries.taxId.wrapped}
        value={account.taxId ?? ''}
        submitLabel={save}
        onSubmit={taxId => update({ taxId })}
        onClose={close}
      />
    </>
  );
}
