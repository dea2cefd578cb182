import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { useTeams } from '@/api/teams';
import { useOnline } from '@/api/use-online';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { ScheduleRow } from '@/features/schedule/ScheduleRow';
import { UseTemplateAgainRow } from '@/features/templates/UseTemplateAgainRow';
import { COMMON_TEXTS } from '@/lang/common';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { INVITATION_TEXTS } from '@/lang/invitation';
import { MOVE_TEXTS } from '@/lang/team';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { routes } from '@/routes';
import { useMinutesUntilReminder } from './use-minutes-until-reminder';

/** The options that lead to a sheet of their own. */
export type MenuOption = 'void' | 'reject' | 'schedule' | 'choose' | 'links' | 'template' | 'move';

interface Props {
  sheet: SheetControl;
  envelope: Envelope;
  onOpen: (option: MenuOption) => void;
}

export function MenuSheet({ sheet, envelope, onOpen }: Props): ReactNode {
  const t = useTexts(ENVELOPE_MENU_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const { correctSomeone } = useTexts(CORRECTION_TEXTS);
  const { links } = useTexts(INVITATION_TEXTS);
  const { moveOne } = useTexts(MOVE_TEXTS);
  const hasTeams = useTeams().length > 0;
  const { saveAs, saveAsHint } = useTexts(TEMPLATE_TEXTS);
  const write = useWriter();
  const online = useOnline();
  const minutesToWait = useMinutesUntilReminder(envelope);
  const action = useMutation({
    mutationFn: (call: 'remindEnvelope' | 'duplicateEnvelope') => write(call, { id: envelope.id }),
    onSuccess(reply) {
      haptics.success();
      sheet.close(() => reply.status === 'draft' && router.push(routes.draft(reply.id)));
    },
  });
  const disabled = !online || action.isPending || action.isSuccess;
  const manages = envelope.myPermissions.includes('manage');
  const mayCopy = envelope.myPermissions.includes('duplicate');
  const copy = (): void => action.mutate('duplicateEnvelope');
  const hasLinks = envelope.participants.some(one => one.invitationUrl);

  return (
    <Sheet {...sheet.props} title={t.options} dismissible={!action.isPending}>
      {!online && <Notice tone="waiting" icon="cloud-offline" message={common.needsConnection} />}
      <ErrorNotice error={action.error} />
      {manages && (
        <Card inner>
          {envelope.sendMail && (
            <Row
              icon="notifications-outline"
              title={t.remind}
              subtitle={minutesToWait > 0 ? t.remindAgainIn(minutesToWait) : t.remindHint}
              disabled={disabled || minutesToWait > 0}
              onPress={() => action.mutate('remindEnvelope')}
            />
          )}
          {hasLinks && (
            <Row icon="link-outline" title={links} chevron onPress={() => onOpen('links')} />
          )}
          <ScheduleRow schedule={envelope} onPress={() => onOpen('schedule')} />
          <Row
            icon="person-outline"
            title={correctSomeone}
            chevron
            disabled={disabled}
            onPress={() => onOpen('choose')}
          />
        </Card>
      )}
      <Card inner>
        {mayCopy && envelope.templateId && (
          <UseTemplateAgainRow
            sheet={sheet}
            templateId={envelope.templateId}
            disabled={disabled}
            onCopy={copy}
          />
        )}
        {mayCopy && !envelope.templateId && (
          <Row
            icon="copy-outline"
            title={t.useAgain}
            subtitle={t.useAgainHint}
            disabled={disabled}
            onPress={copy}
          />
        )}
        {mayCopy && (
          <Row
            icon="bookmark-outline"
            title={saveAs}
            subtitle={saveAsHint}
            disabled={disabled}
            onPress={() => onOpen('template')}
          />
        )}
        {hasTeams && !envelope.teamId && envelope.myPermissions.includes('track') && (
          <Row
            icon="arrow-redo-outline"
            title={moveOne}
            chevron
            disabled={disabled}
            onPress={() => onOpen('move')}
          />
        )}
        {envelope.myPermissions.includes('reject') && !envelope.myAction && (
          <Row
            icon="close-circle-outline"
            tone="bad"
            title={t.rejectEnvelope}
            disabled={disabled}
            onPress={() => onOpen('reject')}
          />
        )}
        {manages && (
          <Row
            icon="ban-outline"
            tone="bad"
            title={t.voidEnvelope}
            disabled={disabled}
            onPress={() => onOpen('void')}
          />
        )}
      </Card>
    </Sheet>
  );
}
