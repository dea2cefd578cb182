import type { ReactNode } from 'react';
import { ORDERINGS } from '@core/schemas/envelope';
import type { Template } from '@core/schemas/template';
import { useOnline } from '@/api/use-online';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { useTexts } from '@/contexts/language';
import { PersonRow } from '@/features/templates/PersonRow';
import { EDITOR_TEXTS } from '@/lang/editor';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import type { TemplateSheet } from './TemplateSheets';
import type { TemplateEdit } from './use-template-edit';

const IN_ORDER_OF_ACTING = ['reviewer', 'signatory', 'observer'] as const;

interface Props {
  template: Template;
  edit: TemplateEdit;
  onOpen?: (sheet: TemplateSheet) => void;
}

export function PeopleRows({ template, edit, onOpen }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const { add } = useTexts(PARTICIPANT_FORM_TEXTS);
  const online = useOnline();
  const people = IN_ORDER_OF_ACTING.flatMap(role =>
    template.participants.filter(person => person.role === role),
  );

  return (
    <Section icon="people-outline" title={t.participants}>
      {people.length > 1 && (
        <Segmented
          label={t.ordering}
          value={template.ordering}
          options={ORDERINGS.map(value => ({ value, label: t[value] }))}
          disabled={!onOpen || !online || edit.isPending}
          onChange={ordering => edit.mutate(() => ({ ordering }))}
        />
      )}
      <Card>
        {people.map(person => (
          <PersonRow
            key={person.id}
            person={person}
            chevron={Boolean(onOpen)}
            onPress={onOpen && (() => onOpen({ kind: 'participant', person }))}
          />
        ))}
        {onOpen && (
          <Row
            icon="person-add-outline"
            tone="primary"
            title={add}
            onPress={() => onOpen({ kind: 'person' })}
          />
        )}
      </Card>
    </Section>
  );
}
