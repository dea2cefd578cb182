import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayEmail } from '@core/email';
import type { Contact } from '@core/schemas/inbox';
import type { NewParticipant } from '@core/schemas/participant';
import { useContacts } from '@/api/contacts';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';
import { ParticipantField } from './ParticipantField';
import type { ParticipantForm } from './use-participant-form';

const FIELDS = ['email', 'name'] as const;
/** What a small phone shows above its keyboard. */
const MAX_SUGGESTIONS = 3;

interface Props {
  form: ParticipantForm;
  teamId: string | null;
  /** Already in the envelope, and so not suggested. */
  others: readonly NewParticipant[];
}

/** Address and name. Typing in either suggests people who were sent to before. */
export function PersonFields({ form, teamId, others }: Props): ReactNode {
  const t = useTexts(PARTICIPANT_FORM_TEXTS);
  const [typing, setTyping] = useState<{ field: string; text: string } | null>(null);
  const suggestions = useContacts(typing?.text ?? '', teamId)
    .filter(contact => !others.some(({ email }) => email === contact.email))
    .slice(0, MAX_SUGGESTIONS);

  function fillIn({ email, name, taxId }: Contact): void {
    const asTyped = { shouldDirty: true, shouldValidate: true };
    form.setValue('email', displayEmail(email), asTyped);
    form.setValue('name', name, asTyped);
    // Someone without a tax ID must not keep that of whoever was here before.
    form.setValue('expectedTaxId', taxId ?? '', { ...asTyped, shouldValidate: taxId !== null });
    setTyping(null);
  }

  return FIELDS.map(field => (
    <View key={field} style={styles.field}>
      <ParticipantField form={form} name={field} onType={text => setTyping({ field, text })} />
      {typing?.field === field && suggestions.length > 0 && (
        <View role="group" aria-label={t.suggestions}>
          <Card inner>
            {suggestions.map(contact => (
              <Row
                key={contact.email}
                icon="time-outline"
                title={contact.name}
                subtitle={joinWithDots(displayEmail(contact.email), contact.taxId)}
                onPress={() => fillIn(contact)}
              />
            ))}
          </Card>
        </View>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
