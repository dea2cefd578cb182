import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { BulkSend } from '@core/schemas/bulk-send';
import { storeBulkSend } from '@/api/bulk-sends';
import { readAgain } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useTeams } from '@/api/teams';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { EDITOR_TEXTS } from '@/lang/editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { envelopesOf } from './envelope-count';
import { OutdatedNotice } from './OutdatedNotice';

interface Props {
  sheet: SheetControl;
  batch: BulkSend;
  /** Missing for the rest of a batch, which goes on as it began. */
  skipRepeated?: boolean;
}

export function StartSheet({ sheet, batch, skipRepeated }: Props): ReactNode {
  const { id, repeatedCount } = batch;
  const t = useTexts(BULK_SEND_TEXTS);
  const { sendNow } = useTexts(EDITOR_TEXTS);
  const { inNameOf } = useTexts(TEMPLATE_TEXTS);
  const write = useWriter();
  const team = useTeams().find(one => one.id === batch.teamId);
  const count = envelopesOf(batch, skipRepeated);
  const starting = useMutation({
    mutationFn: () => write('startBulkSend', { id, body: { skipRepeated } }),
    onSuccess(started) {
      haptics.success();
      storeBulkSend(started);
      sheet.close();
    },
    onError: () => void readAgain(queryKeys.bulkSend(id)),
  });

  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.sendQuestion(count)}
      message={t.sendWarning}
      confirmLabel={sendNow}
      needsConnection
      busy={starting.isPending || starting.isSuccess}
      error={starting.error}
      onConfirm={starting.mutate}
    >
      <OutdatedNotice batch={batch} />
      {!skipRepeated && repeatedCount > 0 && (
        <Notice tone="waiting" message={t.repeatsGoToo(repeatedCount)} />
      )}
      <Card inner>
        <Row
          icon="copy-outline"
          title={batch.templateName}
          subtitle={joinWithDots(batch.fileName, team && inNameOf(team.name))}
        />
        <Row
          icon="ribbon-outline"
          title={t.recordCount(count * batch.recordsPerEnvelope)}
          subtitle={t.recordsHint}
        />
      </Card>
    </ConfirmSheet>
  );
}
