import type { ReactNode } from 'react';
import { displayEmail, readMailbox } from '@core/email';
import { FormField } from '@/components/FormField';
import { useTexts } from '@/contexts/language';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import type { ParticipantForm } from './use-participant-form';

const KEYBOARDS = {
  email: { inputMode: 'email', autoCapitalize: 'none' },
  name: { autoCapitalize: 'words' },
  expectedTaxId: { autoCapitalize: 'characters' },
  representedName: { autoCapitalize: 'words' },
  representedTaxId: { autoCapitalize: 'characters' },
} as const;

interface Props {
  form: ParticipantForm;
  name: keyof typeof KEYBOARDS;
  hint?: string | null;
  /** Gets the field's text after each key. */
  onType?: (text: string) => void;
}

export function ParticipantField({ form, name, hint, onType }: Props): ReactNode {
  const t = useTexts(PARTICIPANT_FORM_TEXTS);

  function splitMailbox(typed: string): void {
    const mailbox = readMailbox(typed);
    if (!mailbox.name) return;
    const asTyped = { shouldDirty: true, shouldValidate: true };
    form.setValue('email', displayEmail(mailbox.address), asTyped);
    if (!form.getValues('name')?.trim()) form.setValue('name', mailbox.name, asTyped);
  }

  return (
    <FormField
      {...KEYBOARDS[name]}
      control={form.control}
      name={name}
      label={t[name]}
      hint={hint}
      autoComplete="off"
      autoCorrect={false}
      onChangeText={typed => {
        if (name === 'email') splitMailbox(typed);
        onType?.(form.getValues(name) ?? '');
      }}
    />
  );
}
