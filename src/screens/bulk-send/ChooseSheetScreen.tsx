import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { useTemplate } from '@/api/templates';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { DropTarget } from '@/features/files/DropTarget';
import { useSendingTeam } from '@/features/templates/use-sending-team';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { COMMON_TEXTS } from '@/lang/common';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { routes } from '@/routes';
import { SampleSheetRow } from './SampleSheetRow';
import { TemplateRow } from './TemplateRow';
import { useSheetUpload } from './use-sheet-upload';

function ChooseSheet({ template }: { template: Template }): ReactNode {
  const { id: templateId, name: templateName, documents } = template;
  const t = useTexts(BULK_SEND_TEXTS);
  const { sendToMany } = useTexts(TEMPLATE_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const teamId = useSendingTeam(template)?.id ?? null;
  const upload = useSheetUpload({ templateId, teamId }, ({ id }) =>
    router.replace(routes.bulkSend(id)),
  );

  return (
    <Screen
      title={sendToMany}
      leading="close"
      footer={
        <>
          <ErrorNotice error={upload.error} />
          <Text variant="caption" tone="neutral" center>
            {online ? t.limits : needsConnection}
          </Text>
          <Button
            icon="grid-outline"
            label={upload.isChecking ? t.checking : t.choose}
            busy={upload.isChecking}
            disabled={!online}
            onPress={upload.pick}
          />
        </>
      }
    >
      <Card>
        <TemplateRow {...{ templateId, templateName, documents }} />
        <SampleSheetRow {...{ templateId, templateName }} />
      </Card>
      <EmptyState icon="grid" title={t.oneRowEach} message={t.oneRowEachHelp} />
      <DropTarget label={t.drop} active={online && !upload.isChecking} onFiles={upload.take} />
    </Screen>
  );
}

export function ChooseSheetScreen({ templateId }: { templateId: string }): ReactNode {
  return (
    <QueryScreen query={useTemplate(templateId)}>
      {template => <ChooseSheet template={template} />}
    </QueryScreen>
  );
}
