import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { CodeRequest } from '@core/schemas/account';
import { useSessionEnd } from '@/api/sessions-to-end';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { SubmitButton } from '@/components/SubmitButton';
import { useSchemaForm } from '@/components/use-schema-form';
import { useTexts } from '@/contexts/language';
import { OperatorNote } from '@/features/account/OperatorNote';
import { SESSION_END_TEXTS } from '@/lang/account-data';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { routes } from '@/routes';
import { sendCode, type Addressee } from './sent-code';
import { StepFrame } from './StepFrame';

interface Props {
  email: string;
  onSent: (to: Addressee) => void;
}

export function EmailStep({ email, onSent }: Props): ReactNode {
  const t = useTexts(SIGN_IN_TEXTS);
  const router = useRouter();
  const causes = useTexts(SESSION_END_TEXTS);
  const { isDelayed, cause } = useSessionEnd();
  const form = useSchemaForm(CodeRequest, { email });
  const request = useMutation({ mutationFn: sendCode, onSuccess: onSent });
  const submit = form.handleSubmit(body => request.isPending || request.mutate(body));

  return (
    <StepFrame
      title="Lacre"
      message={t.promise}
      aside={
        <>
          <Button
            variant="secondary"
            icon="shield-checkmark-outline"
            label={t.verifyDocument}
            onPress={() => router.push(routes.verify)}
          />
          <OperatorNote />
        </>
      }
    >
      {cause && <Notice tone="good" message={causes[cause]} />}
      <FormField
        control={form.control}
        name="email"
        label={t.email}
        placeholder={t.emailExample}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton label={t.sendCode} mutation={request} onPress={submit} />
      {isDelayed && <Notice tone="waiting" icon="time" message={t.sessionEndDelayed} />}
    </StepFrame>
  );
}
