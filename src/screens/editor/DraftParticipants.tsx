import type { ReactNode } from 'react';
import { ORDERINGS } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { useOnline } from '@/api/use-online';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { orderAfterMove } from '@/features/envelope/reorder';
import { ParticipantRow } from '@/features/participants/ParticipantRow';
import { EDITOR_TEXTS } from '@/lang/editor';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import { ReorderableRows } from './ReorderableRows';
import type { Draft } from './use-draft';

/** In the order in which they act, so a person moves only within their own group. */
const GROUPS = [
  { role: 'reviewer', icon: 'glasses-outline' },
  { role: 'signatory', icon: 'person-outline' },
  { role: 'observer', icon: 'eye-outline' },
] as const;

interface Props {
  draft: Draft;
  onAdd: (person: Partial<Participant>) => void;
  onOpen: (participant: Participant) => void;
}

export function DraftParticipants({ draft, onAdd, onOpen }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const { add } = useTexts(PARTICIPANT_FORM_TEXTS);
  const { email, fullName, taxId } = useAccount();
  const offline = !useOnline();
  const { participants, ordering } = draft.contents;
  const groups = GROUPS.map(group => ({
    ...group,
    members: participants.filter(({ role }) => role === group.role),
  })).filter(({ members }) => members.length > 0);

  return (
    <Section icon="people-outline" title={t.participants}>
      <Segmented
        label={t.ordering}
        options={ORDERINGS.map(value => ({ value, label: t[value] }))}
        value={ordering}
        disabled={offline}
        onChange={value => draft.arrange({ ordering: value })}
      />
      {groups.map(({ role, icon, members }) => (
        <ReorderableRows
          key={role}
          items={members}
          onMove={(...move) =>
            draft.arrange({ participantOrder: orderAfterMove(participants, ...move) })
          }
          renderRow={(member, handle) => (
            <ParticipantRow
              participant={member}
              icon={icon}
              trailing={handle}
              onPress={() => onOpen(member)}
            />
          )}
        />
      ))}
      <Card>
        <Row
          icon="person-add-outline"
          tone="primary"
          title={add}
          disabled={offline}
          onPress={() => onAdd({})}
        />
        {!participants.some(participant => participant.email === email) && (
          <Row
            icon="person-circle-outline"
            tone="primary"
            title={t.addMe}
            disabled={offline}
            onPress={() => onAdd({ email, name: fullName, expectedTaxId: taxId })}
          />
        )}
      </Card>
      {groups.length === 0 && <Footnote>{t.participantsHint}</Footnote>}
      {groups[0]?.role === 'reviewer' && <Footnote>{t.reviewersFirst}</Footnote>}
    </Section>
  );
}
