import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { CorrectableField } from '@core/schemas/participant';
import { FormField } from '@/components/FormField';
import { useTexts } from '@/contexts/language';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import type { ParticipantForm } from './use-participant-form';

const KEYBOARDS = {
  email: { inputMode: 'email', autoCapitalize: 'none' },
  name: { autoCapitalize: 'words' },
  expectedTaxId: { autoCapitalize: 'characters' },
} as const;

interface Props {
  control: ParticipantForm['control'];
  name: CorrectableField;
}

export function ParticipantField({ control, name }: Props): ReactNode {
  const t = useTexts(PARTICIPANT_FORM_TEXTS);
  const represents = useWatch({ control, name: 'character' }) === 'legal_representative';
  const taxIdHint = represents ? t.representativeHint : t.taxIdHint;
  return (
    <FormField
      {...KEYBOARDS[name]}
      control={control}
      name={name}
      label={t[name]}
      hint={name === 'expectedTaxId' ? taxIdHint : null}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
