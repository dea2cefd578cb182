import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { WARNING_MESSAGES } from '@core/messages/warnings';
import { CHARACTER_NAMES } from '@core/messages/terms';
import { participantWarnings } from '@core/rules/warnings';
import {
  CHARACTERS,
  SIGNING_METHODS,
  type NewParticipant,
  type ParticipantWarning,
} from '@core/schemas/participant';
import { normalizeTaxId } from '@core/tax-id';
import { Chips } from '@/components/Chips';
import { Notice } from '@/components/Notice';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useLocale, useTexts } from '@/contexts/language';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import { space } from '@/theme';
import { ParticipantField } from './ParticipantField';
import type { ParticipantForm } from './use-participant-form';

interface AsideProps {
  label: string;
  inUse: boolean;
  children: ReactNode;
}

/** Keeps what few senders need behind a link, until it is asked for. */
function Aside({ label, inUse, children }: AsideProps): ReactNode {
  const [open, setOpen] = useState(inUse);
  if (open) return children;
  return (
    <View style={styles.link}>
      <TextButton label={label} onPress={() => setOpen(true)} />
    </View>
  );
}

interface Props {
  form: ParticipantForm;
  others: readonly NewParticipant[];
}

export function SignatoryFields({ form, others }: Props): ReactNode {
  const t = useTexts(PARTICIPANT_FORM_TEXTS);
  const warningTexts = useTexts(WARNING_MESSAGES);
  const locale = useLocale();
  const [character, method, taxId, companyTaxId] = useWatch({
    control: form.control,
    name: ['character', 'method', 'expectedTaxId', 'representedTaxId'],
  });
  const represents = character === 'legal_representative';
  const isSimple = method === 'autograph';
  const taxIdHint = isSimple ? t.uncheckedHint : t.taxIdHint;
  const warnings = participantWarnings(
    {
      expectedTaxId: normalizeTaxId(taxId ?? ''),
      representedTaxId: represents ? normalizeTaxId(companyTaxId ?? '') : null,
    },
    others,
  );
  const warn = (warning: ParticipantWarning): ReactNode =>
    warnings.includes(warning) && <Notice tone="waiting" message={warningTexts[warning]} />;

  return (
    <>
      <View style={styles.choice}>
        <Text variant="caption" tone="neutral">
          {t.character}
        </Text>
        <Chips
          label={t.character}
          options={CHARACTERS.map(value => ({ value, label: CHARACTER_NAMES[value][locale] }))}
          value={character}
          onChange={chosen => form.setValue('character', chosen, { shouldDirty: true })}
        />
      </View>
      <ParticipantField
        form={form}
        name="expectedTaxId"
        hint={represents ? t.representativeHint : taxIdHint}
      />
      {warn('tax_id_check_digit')}
      {warn('shared_tax_id')}
      {represents && (
        <Aside
          label={t.nameCompany}
          inUse={Boolean(companyTaxId || form.getValues('representedName'))}
        >
          <ParticipantField form={form} name="representedName" />
          <ParticipantField
            form={form}
            name="representedTaxId"
            hint={isSimple ? t.uncheckedHint : t.companyHint}
          />
          {warn('company_check_digit')}
        </Aside>
      )}
      <Aside label={t.noEfirma} inUse={isSimple}>
        <Notice tone="primary" message={t.autographProves} />
        <Segmented
          label={t.method}
          options={SIGNING_METHODS.map(value => ({ value, label: t[value] }))}
          value={method}
          onChange={chosen => form.setValue('method', chosen, { shouldDirty: true })}
        />
      </Aside>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
  link: { alignItems: 'flex-start', marginTop: -space.md, marginLeft: -space.xs },
});
