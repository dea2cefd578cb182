import type { ReactNode } from 'react';
import * as v from 'valibot';
import { displayEmail } from '@core/email';
import { Email } from '@core/schemas/fields';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { CLOSING_TEXTS } from '@/lang/account-data';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { useLeave } from './use-leave';

interface Props {
  sheet: SheetControl;
  voidedCount: number;
}

export function CloseAccountSheet({ sheet, voidedCount }: Props): ReactNode {
  const t = useTexts(CLOSING_TEXTS);
  const signIn = useTexts(SIGN_IN_TEXTS);
  const { email } = useAccount();
  const ownAddress = v.object({ email: v.pipe(Email, v.value(email, t.otherAddress)) });
  const { control, handleSubmit } = useSchemaForm(ownAddress, { email: '' });
  const closing = useLeave('closeAccount');

  return (
    <FormSheet
      sheet={sheet}
      title={t.question}
      submitLabel={t.confirm}
      destructive
      dirty={false}
      mutation={closing}
      onSubmit={handleSubmit(() => closing.mutate())}
    >
      {voidedCount > 0 && <Notice tone="waiting" message={`${t.voided(voidedCount)}.`} />}
      <Text tone="neutral" center>
        {t.typeAddress(displayEmail(email))}
      </Text>
      <FormField
        control={control}
        name="email"
        label={signIn.email}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
