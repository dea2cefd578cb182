import type { ComponentProps, ReactNode } from 'react';
import type { TemplateParticipant } from '@core/schemas/template';
import { Row } from '@/components/Row';
import { useLocale, useTexts } from '@/contexts/language';
import { ParticipantRow } from '@/features/participants/ParticipantRow';
import { partText } from '@/lang/participant';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { asPerson } from './people';

type Props = { person: TemplateParticipant } & Pick<
  ComponentProps<typeof Row>,
  'onPress' | 'chevron'
>;

/** One of a template's fixed people, or a slot. */
export function PersonRow({ person, ...row }: Props): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  const locale = useLocale();
  if (person.slot === null) {
    return <ParticipantRow {...row} icon="person-outline" participant={asPerson(person)} />;
  }
  return (
    <Row
      {...row}
      icon="swap-horizontal"
      iconTone="primary"
      title={person.slot}
      subtitle={joinWithDots(partText(person, locale), t.changes)}
    />
  );
}
