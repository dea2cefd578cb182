import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { MAX_TITLE_LENGTH } from '@core/limits';
import { NewEnvelope } from '@core/schemas/envelope';
import { toLine, toParagraphs } from '@core/text';
import { useOnline } from '@/api/use-online';
import { useSchemaForm } from '@/components/use-schema-form';
import { useTexts } from '@/contexts/language';
import { withoutPdfExtension } from '@/device/file-name';
import { EDITOR_TEXTS } from '@/lang/editor';
import type { Draft } from './use-draft';

const SAVE_AFTER_MS = 600;

const TextFields = v.pick(NewEnvelope, ['title', 'message']);

export interface DraftText {
  form: UseFormReturn<v.InferInput<typeof TextFields>, unknown, v.InferOutput<typeof TextFields>>;
  blank: boolean;
  unsaved: boolean;
  saving: boolean;
  error: unknown;
  /** Whether the server now has what was typed. */
  save: () => Promise<boolean>;
  suggestTitle: (fileName: string) => void;
}

function typedTitle(stored: string): string {
  return Object.values(EDITOR_TEXTS.untitled).includes(stored) ? '' : stored;
}

/** The title and the message, which save themselves when typing pauses. */
export function useDraftText({ contents, update }: Draft): DraftText {
  const { untitled } = useTexts(EDITOR_TEXTS);
  const online = useOnline();
  const saved = { title: typedTitle(contents.title), message: contents.message ?? '' };
  const form = useSchemaForm(TextFields, saved);
  const typed = useWatch({ control: form.control });
  const title = toLine(typed.title ?? '');
  const message = toParagraphs(typed.message ?? '');
  const text = { title: title || untitled, message };
  const unsaved = typedTitle(title) !== saved.title || message !== saved.message;
  const savable = unsaved && online && v.is(TextFields, text);
  const { mutate, mutateAsync, error, isIdle } = useMutation({ mutationFn: () => update(text) });
  const untouched = !form.formState.isDirty && isIdle;

  // An editor that was merely left open must not undo what was typed on another device.
  useEffect(() => {
    if (untouched) form.reset({ title: saved.title, message: saved.message });
  }, [untouched, saved.title, saved.message, form]);

  useEffect(() => {
    if (!savable) return;
    const timer = setTimeout(mutate, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [savable, title, message, mutate]);

  return {
    form,
    blank: !title && !message,
    unsaved,
    saving: savable && !error,
    error: unsaved ? error : null,
    save: async () =>
      savable
        ? mutateAsync().then(
            () => true,
            () => false,
          )
        : !unsaved,
    suggestTitle(fileName) {
      if (form.getValues('title').trim()) return;
      const letters = [...withoutPdfExtension(fileName)].slice(0, MAX_TITLE_LENGTH);
      form.setValue('title', letters.join(''), { shouldValidate: true, shouldDirty: true });
    },
  };
}
