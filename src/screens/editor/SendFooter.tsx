import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { sendProblem } from '@core/rules/contents';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useErrorText, useLocale, useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { RefusedFiles } from '@/features/files/RefusedFiles';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import type { Draft } from './use-draft';
import type { DraftText } from './use-draft-text';
import type { Uploads } from './use-uploads';

interface Props {
  draft: Draft;
  text: DraftText;
  uploads: Uploads;
  /** The draft is saved and can be sent. */
  onReady: () => void;
}

export function SendFooter({ draft, text, uploads, onReady }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const errorText = useErrorText();
  const online = useOnline();
  const [triedAt, setTriedAt] = useState<Date | null>(null);
  const problem = triedAt && sendProblem(draft.contents, triedAt);

  function whyDisabled(): string | null {
    if (!online) return common.needsConnection;
    if (uploads.unfinished.some(upload => upload.percent === undefined)) return t.retryToSend;
    return uploads.unfinished.length > 0 ? t.waitToSend : null;
  }

  async function check(): Promise<void> {
    const now = new Date();
    setTriedAt(now);
    const textIsValid = await text.form.trigger(undefined, { shouldFocus: true });
    if (!textIsValid || sendProblem(draft.contents, now)) return haptics.failure();
    Keyboard.dismiss();
    if (await text.save()) onReady();
  }

  const disabledReason = whyDisabled();
  const hasNoWarning = !disabledReason && !problem && !draft.error && uploads.refusals.length === 0;
  return (
    <>
      <RefusedFiles refusals={uploads.refusals} onDismiss={uploads.dismissRefusals} />
      <ErrorNotice error={draft.error} />
      {text.error ? (
        <Notice
          tone="bad"
          message={errorText(text.error)}
          action={<TextButton label={common.retry} onPress={text.save} />}
        />
      ) : null}
      {problem && <Notice tone="bad" message={ERROR_MESSAGES[problem][locale]} />}
      {hasNoWarning && (text.saving || (draft.exists && !text.unsaved)) && (
        <Text variant="caption" tone="neutral" center>
          {text.saving ? t.saving : t.saved}
        </Text>
      )}
      <Button icon="paper-plane" label={t.send} disabledReason={disabledReason} onPress={check} />
    </>
  );
}
