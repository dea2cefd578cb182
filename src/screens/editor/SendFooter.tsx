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
import { haptics } from '@/device/haptics';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { useErrorText, useLocale, useTexts } from '@/lang/use-texts';
import type { Draft } from './use-draft';
import type { DraftWords } from './use-draft-words';
import type { Upload } from './use-uploads';

interface Props {
  draft: Draft;
  words: DraftWords;
  uploads: readonly Upload[];
  /** The draft is saved and can be sent. */
  onReady: () => void;
}

export function SendFooter({ draft, words, uploads, onReady }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const errorText = useErrorText();
  const online = useOnline();
  const [triedAt, setTriedAt] = useState<Date | null>(null);
  const problem = triedAt && sendProblem(draft.contents, triedAt);

  function whyDisabled(): string | null {
    if (!online) return common.needsConnection;
    if (uploads.some(upload => upload.failed)) return t.retryToSend;
    return uploads.length > 0 ? t.waitToSend : null;
  }

  async function check(): Promise<void> {
    const now = new Date();
    setTriedAt(now);
    const wordsAreValid = await words.form.trigger(undefined, { shouldFocus: true });
    if (!wordsAreValid || sendProblem(draft.contents, now)) return haptics.failure();
    Keyboard.dismiss();
    if (await words.save()) onReady();
  }

  const disabledReason = whyDisabled();
  const calm = !disabledReason && !problem && !draft.error;
  return (
    <>
      <ErrorNotice error={draft.error} />
      {words.error ? (
        <Notice
          tone="bad"
          message={errorText(words.error)}
          action={<TextButton label={common.retry} onPress={words.save} />}
        />
      ) : null}
      {problem && <Notice tone="bad" message={ERROR_MESSAGES[problem][locale]} />}
      {calm && (words.saving || (draft.exists && !words.unsaved)) && (
        <Text variant="caption" tone="neutral" center>
          {words.saving ? t.saving : t.saved}
        </Text>
      )}
      <Button icon="paper-plane" label={t.send} disabledReason={disabledReason} onPress={check} />
    </>
  );
}
