import type { ReactNode } from 'react';
import * as v from 'valibot';
import { UserChanges } from '@core/schemas/account';
import { FormField } from '@/components/FormField';
import { SubmitButton } from '@/components/SubmitButton';
import { TextButton } from '@/components/TextButton';
import { useSchemaForm } from '@/components/use-schema-form';
import { useSession } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { useUpdateAccount } from '@/features/account/use-update-account';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { StepFrame } from './StepFrame';

const NameForm = v.pick(UserChanges, ['fullName']);

export function NameStep(): ReactNode {
  const t = useTexts(SIGN_IN_TEXTS);
  const locale = useLocale();
  const { signOut } = useSession();
  const form = useSchemaForm(NameForm, { fullName: '' });
  const update = useUpdateAccount();
  const submit = form.handleSubmit(({ fullName }) => update.mutate({ fullName, locale }));

  return (
    <StepFrame
      title={t.welcome}
      message={t.whyName}
      aside={<TextButton icon="chevron-back" label={t.changeEmail} onPress={signOut} />}
    >
      <FormField
        control={form.control}
        name="fullName"
        label={t.fullName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton label={t.continue} mutation={update} onPress={submit} />
    </StepFrame>
  );
}
