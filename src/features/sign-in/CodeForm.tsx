import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { LacreError } from '@core/errors';
import { SignInCode } from '@core/schemas/fields';
import { api } from '@/api/client';
import { ErrorNotice } from '@/components/ErrorNotice';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { SubmitButton } from '@/components/SubmitButton';
import { TextButton } from '@/components/TextButton';
import { useSchemaForm } from '@/components/use-schema-form';
import { useSession } from '@/contexts/account';
import { useErrorText, useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { fonts, space, typography } from '@/theme';
import { forgetSentCode, sendCode, type Addressee } from './sent-code';

const TypedCode = v.object({ code: SignInCode });

interface Props {
  to: Addressee;
  submitLabel: string;
  /** The new session is in use by then. */
  onAccepted?: () => void;
}

/** Takes a code that was mailed, and starts a session with it. */
export function CodeForm({ to, submitLabel, onAccepted }: Props): ReactNode {
  const t = useTexts(SIGN_IN_TEXTS);
  const errorText = useErrorText();
  const { signIn } = useSession();
  const form = useSchemaForm(TypedCode, { code: '' });

  const answer = useMutation({
    async mutationFn(code: string) {
      const session = await api('verifyCode', { body: { ...to, code } });
      await forgetSentCode();
      await signIn(session);
    },
    onSuccess: onAccepted,
    onError: haptics.failure,
  });
  const resend = useMutation({
    mutationFn: () => sendCode(to),
    onSuccess() {
      answer.reset();
      form.reset();
    },
  });
  const submit = form.handleSubmit(({ code }) => {
    resend.reset();
    if (!answer.isPending) answer.mutate(code);
  });

  const wrongCode = answer.error instanceof LacreError && answer.error.code === 'invalid_code';
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label={t.code}
        hint={t.codeLife}
        error={wrongCode ? errorText(answer.error) : null}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        style={styles.code}
        onChangeText={typed => {
          if (v.is(SignInCode, typed)) void submit();
          else if (wrongCode) answer.reset();
        }}
        onSubmitEditing={() => submit()}
      />
      <SubmitButton
        label={submitLabel}
        mutation={{ isPending: answer.isPending, error: !wrongCode && answer.error }}
        onPress={submit}
      />
      <ErrorNotice error={resend.error} />
      {resend.isSuccess && <Notice tone="good" message={t.sentAgain} />}
      <TextButton label={t.sendAgain} disabled={resend.isPending} onPress={resend.mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semibold,
    fontSize: typography.title.fontSize,
    letterSpacing: space.xs,
    textAlign: 'center',
  },
});
