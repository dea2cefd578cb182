import { memo, type ReactNode } from 'react';
import { ORDERINGS } from '@core/schemas/envelope';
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
import type { EditorSheet } from './EditorSheets';
import { ReorderableRows } from './ReorderableRows';
import type { Draft, DraftContents } from './use-draft';

/** In the order in which they act, so a person moves only within their own group. */
const GROUPS = [
  { role: 'reviewer', icon: 'glasses-outline' },
  { role: 'signatory', icon: 'person-outline' },
  { role: 'observer', icon: 'eye-outline' },
] as const;

interface Props extends Pick<DraftContents, 'participants' | 'ordering'> {
  onArrange: Draft['arrange'];
  onOpen: (sheet: EditorSheet) => void;
}

/** Memoised, or each letter typed in the title would draw up to 100 rows again. */
export const DraftParticipants = memo(function DraftParticipants(props: Props): ReactNode {
  const { participants, ordering, onArrange, onOpen } = props;
  const t = useTexts(EDITOR_TEXTS);
  const { add } = useTexts(PARTICIPANT_FORM_TEXTS);
  const { email, fullName, taxId } = useAccount();
  const offline = !useOnline();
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
        onChange={value => onArrange({ ordering: value })}
      />
      {groups.map(({ role, icon, members }) => (
        <ReorderableRows
          key={role}
          items={members}
          onMove={(...move) =>
            onArrange({ participantOrder: orderAfterMove(participants, ...move) })
          }
          renderRow={(member, handle) => (
            <ParticipantRow
              participant={member}
              icon={icon}
              trailing={handle}
              onPress={() => onOpen({ kind: 'participant', participant: member })}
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
          onPress={() => onOpen({ kind: 'person', person: {} })}
        />
        {!participants.some(participant => participant.email === email) && (
          <Row
            icon="person-circle-outline"
            tone="primary"
            title={t.addMe}
            disabled={offline}
            onPress={() =>
              onOpen({ kind: 'person', person: { email, name: fullName, expectedTaxId: taxId } })
            }
          />
        )}
      </Card>
      {groups.length === 0 && <Footnote>{t.participantsHint}</Footnote>}
      {groups[0]?.role === 'reviewer' && <Footnote>{t.reviewersFirst}</Footnote>}
    </Section>
  );
});
