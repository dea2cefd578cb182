import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Template, TemplateEntry } from '@core/schemas/template';
import { readEntry } from '@core/templates/read-entry';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { ParticipantRow } from '@/features/participants/ParticipantRow';
import { WarningNotices } from '@/features/participants/WarningNotices';
import { useSendingTeam } from '@/features/templates/use-sending-team';
import { EDITOR_TEXTS } from '@/lang/editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { routes } from '@/routes';
import { sendEntry } from './send-entry';

/** What the server has found nothing wrong with. */
export interface CheckedEntry {
  template: Template;
  entry: TemplateEntry;
}

interface Props {
  sheet: SheetControl;
  checked: CheckedEntry;
}

export function SendEntrySheet({ sheet, checked: { template, entry } }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const { inNameOf } = useTexts(TEMPLATE_TEXTS);
  const team = useSendingTeam(template);
  const { title, participants: people } = readEntry(template, entry);
  const sending = useMutation({
    mutationFn: () => sendEntry(template, entry, team?.id ?? null),
    onSuccess({ id }) {
      haptics.success();
      sheet.close(() => router.replace(routes.envelope(id)));
    },
  });

  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.sendQuestion}
      message={t.sendWarning(template.documents.length, people.length)}
      confirmLabel={t.sendNow}
      needsConnection
      busy={sending.isPending || sending.isSuccess}
      error={sending.error}
      onConfirm={sending.mutate}
    >
      <WarningNotices participants={people} />
      <Card inner>
        <Row icon="mail-outline" title={title} subtitle={team && inNameOf(team.name)} />
        {people.map(person => (
          <ParticipantRow key={person.email} icon="person-outline" participant={person} />
        ))}
      </Card>
    </ConfirmSheet>
  );
}
