import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { Sheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { InvitationLinksSheet } from '@/features/participants/InvitationLinksSheet';
import { ScheduleSheet } from '@/features/schedule/ScheduleSheet';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { CorrectionSheet } from './CorrectionSheet';
import { MenuSheet, type MenuOption } from './MenuSheet';
import { ReasonSheet } from './ReasonSheet';

export type EnvelopeSheet =
  { kind: 'menu' | MenuOption } | { kind: 'correct'; participant: Participant };

interface Props {
  sheets: Sheets<EnvelopeSheet>;
  envelope: Envelope;
}

export function EnvelopeSheets({ sheets, envelope }: Props): ReactNode {
  const t = useTexts(ENVELOPE_MENU_TEXTS);
  const { current } = sheets;
  const { id, status } = envelope;
  const write = useWriter();

  // Once the envelope has ended, whoever ended it, only the menu has anything left to offer.
  const closeForms = useEffectEvent(() => current?.kind === 'menu' || sheets.close());
  useEffect(() => {
    if (status !== 'in_progress') closeForms();
  }, [status]);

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
    case 'links':
      return <InvitationLinksSheet sheet={sheets} envelope={envelope} />;
    case 'choose':
      return (
        <Sheet {...sheets.props} title={t.correctSomeone}>
          <Card inner>
            {envelope.participants
              .filter(participant => participant.correctableFields.length > 0)
              .map(participant => (
                <Row
                  key={participant.id}
                  icon="person-outline"
                  title={participant.name}
                  subtitle={participant.email}
                  chevron
                  onPress={() => sheets.open({ kind: 'correct', participant })}
                />
              ))}
          </Card>
        </Sheet>
      );
    case 'correct':
      return (
        <CorrectionSheet sheet={sheets} envelope={envelope} participant={current.participant} />
      );
    default:
      return null;
  }
}
