import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { NewParticipant, Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import type { Sheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { InvitationLinksSheet } from '@/features/participants/InvitationLinksSheet';
import { ParticipantRow } from '@/features/participants/ParticipantRow';
import { ScheduleSheet } from '@/features/schedule/ScheduleSheet';
import { MoveSheet } from '@/features/teams/MoveSheet';
import { SaveTemplateSheet } from '@/features/templates/SaveTemplateSheet';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { CorrectionSheet } from './CorrectionSheet';
import { MenuSheet, type MenuOption } from './MenuSheet';
import { ReasonSheet } from './ReasonSheet';
import { RemoveObserverSheet } from './RemoveObserverSheet';
import { ResendSheet } from './ResendSheet';

export type EnvelopeSheet =
  | { kind: 'menu' | MenuOption }
  | { kind: 'correct' | 'remove'; participant: Participant }
  | { kind: 'resend'; participant: Participant; changes: Partial<NewParticipant> };

interface Props {
  sheets: Sheets<EnvelopeSheet>;
  envelope: Envelope;
}

export function EnvelopeSheets({ sheets, envelope }: Props): ReactNode {
  const t = useTexts(CORRECTION_TEXTS);
  const { current } = sheets;
  const { id, status } = envelope;
  const write = useWriter();

  // A form has nothing left to offer once the envelope has ended, or its participant has gone.
  const about = current && 'participant' in current ? current.participant : null;
  const hasGone = about !== null && !envelope.participants.some(one => one.id === about.id);
  const isMoot = status !== 'in_progress' || hasGone;
  const closeForms = useEffectEvent(
    () => current?.kind === 'menu' || current?.kind === 'template' || sheets.close(),
  );
  useEffect(() => {
    if (isMoot) closeForms();
  }, [isMoot]);

  switch (current?.kind) {
    case 'menu':
      return (
        <MenuSheet sheet={sheets} envelope={envelope} onOpen={kind => sheets.open({ kind })} />
      );
    case 'void':
    case 'reject':
      return <ReasonSheet sheet={sheets} id={id} action={current.kind} />;
    case 'schedule':
      return (
        <ScheduleSheet
          sheet={sheets}
          schedule={envelope}
          onSave={body => write('updateEnvelope', { id, body })}
        />
      );
    case 'template':
      return <SaveTemplateSheet sheet={sheets} envelope={envelope} />;
    case 'links':
      return <InvitationLinksSheet sheet={sheets} envelope={envelope} />;
    case 'move':
      return <MoveSheet sheet={sheets} envelopeId={id} />;
    case 'choose':
      return (
        <Sheet {...sheets.props} title={t.correctSomeone}>
          <Card inner>
            {envelope.participants.map(participant => (
              <ParticipantRow
                key={participant.id}
                participant={participant}
                chevron
                onPress={() => sheets.open({ kind: 'correct', participant })}
              />
            ))}
          </Card>
        </Sheet>
      );
    case 'correct': {
      const { participant } = current;
      return (
        <CorrectionSheet
          sheet={sheets}
          envelope={envelope}
          participant={participant}
          onResend={changes => sheets.open({ kind: 'resend', participant, changes })}
          onRemove={() => sheets.open({ kind: 'remove', participant })}
        />
      );
    }
    case 'resend':
      return <ResendSheet sheet={sheets} envelope={envelope} {...current} />;
    case 'remove':
      return <RemoveObserverSheet sheet={sheets} observer={current.participant} />;
    default:
      return null;
  }
}
