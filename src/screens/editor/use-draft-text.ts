import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { NewEnvelope } from '@core/schemas/envelope';
import { toLine, toParagraphs } from '@core/text';
import { useServerReachable } from '@/api/server-reachability';
import { useOnline } from '@/api/use-online';
import { useSchemaForm } from '@/components/use-schema-form';
import { useTexts } from '@/contexts/language';
import { EDITOR_TEXTS } from '@/lang/editor';
import { useAppDispatch } from '@/store/hooks';
import { TEXT_FIELDS, textSaved, textTyped, type TypedText } from '@/store/unsaved-drafts';
import { shownTitle } from './draft-title';
import type { Draft } from './use-draft';

const SAVE_AFTER_MS = 600;

const TextFields = v.pick(NewEnvelope, TEXT_FIELDS);
const AS_STORED = { title: toLine, message: toParagraphs };

export interface DraftText {
  form: UseFormReturn<v.InferInput<typeof TextFields>, unknown, v.InferOutput<typeof TextFields>>;
  blank: boolean;
  unsaved: boolean;
  saving: boolean;
  error: unknown;
  onTyped: (typed: TypedText) => void;
  /** Whether the server now has what was typed. */
  save: () => Promise<boolean>;
}

/**
 * The title and the message, which save themselves when typing pauses. Until then the device keeps
 * them. Only a field that was typed in is sent, so that it cannot undo another device's typing.
 */
export function useDraftText(draft: Draft): DraftText {
  const { untitled } = useTexts(EDITOR_TEXTS);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const reachable = useServerReachable();
  const typed = draft.unsaved.text;
  const { title = shownTitle(draft.contents.title), message = draft.contents.message ?? '' } =
    typed;
  const form = useSchemaForm(TextFields, { title, message });

  const blank = !toLine(title) && !toParagraphs(message);
  const unsaved = Object.keys(typed).length > 0 && (draft.exists || !blank);
  const valid = v.is(TextFields, { title: toLine(title) || untitled, message });
  const savable = unsaved && online && valid;
  const { mutate, mutateAsync, error } = useMutation({
    mutationFn: (text: TypedText) =>
      draft.update(
        text.title === undefined ? text : { ...text, title: toLine(text.title) || untitled },
      ),
    onSuccess: (_, saved) => void dispatch(textSaved({ draftId: draft.currentId(), saved })),
  });

  useEffect(() => {
    const latest = { title, message };
    for (const field of TEXT_FIELDS) {
      const tidy = AS_STORED[field];
      // Saving trims the text, which must not take a space from under the cursor.
      if (tidy(form.getValues(field) ?? '') !== tidy(latest[field])) {
        form.setValue(field, latest[field]);
        form.clearErrors(field);
      }
    }
  }, [title, message, form]);

  useEffect(() => {
    if (!savable) return;
    const timer = setTimeout(() => mutate(typed), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [savable, reachable, typed, mutate]);

  const onTyped = (text: TypedText): void =>
    void dispatch(textTyped({ draftId: draft.currentId(), typed: text }));

  return {
    form,
    blank,
    unsaved,
    saving: savable && !error,
    error: unsaved ? error : null,
    onTyped,
    save: async () =>
      savable
        ? mutateAsync(typed).then(
            () => true,
            () => false,
          )
        : !unsaved,
  };
}
