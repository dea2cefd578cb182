import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { BulkSend } from '@core/schemas/bulk-send';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat, useTexts } from '@/contexts/language';
import { BULK_STATUS_LOOKS, rowsToSend } from '@/features/templates/bulk-status';
import { BULK_SEND_TEXTS, BULK_STATUS_TEXTS } from '@/lang/bulk-send';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { StopButton } from './StopButton';
import { TemplateRow } from './TemplateRow';

interface Props {
  batch: BulkSend;
  onRefresh: () => unknown;
  onResume: () => void;
  onDiscard: () => void;
}

/** The server does the sending, so this shows the same from any device and after any restart. */
export function SendingProgress({ batch, onRefresh, onResume, onDiscard }: Props): ReactNode {
  const { id, status, sentCount, skippedCount, haltMessage, resumesAt, startedAt } = batch;
  const t = useTexts(BULK_SEND_TEXTS);
  const statuses = useTexts(BULK_STATUS_TEXTS);
  const { sendToMany } = useTexts(TEMPLATE_TEXTS);
  const format = useFormat();

  const total = rowsToSend(batch);
  const look = BULK_STATUS_LOOKS[status];
  const goesOn = status === 'sending' || (status === 'halted' && resumesAt !== null);
  const waits = !goesOn && (status === 'stopped' || status === 'halted');
  const canResume = waits && batch.isMine;
  const notes = [
    status === 'sending' && t.goesOn,
    resumesAt && t.resumesAt(format.dateTime(resumesAt)),
    waits && t.keptFor,
    status === 'discarded' && t.neverSent(total - sentCount),
    skippedCount > 0 && t.skipped(skippedCount),
    status === 'done' && t.allGone,
  ];

  return (
    <Screen
      onRefresh={onRefresh}
      actions={
        canResume && <RoundButton icon="trash-outline" label={t.discardRest} onPress={onDiscard} />
      }
      footer={
        <>
          {canResume && <Button icon="paper-plane" label={t.resume} onPress={onResume} />}
          <Button
            variant={canResume ? 'secondary' : 'primary'}
            icon="file-tray"
            label={t.seeInInbox}
            disabledReason={sentCount === 0 ? t.noneSent : null}
            onPress={() => router.dismissTo(routes.bulkSendInbox(batch))}
          />
        </>
      }
    >
      <Hero {...look} title={t.sentOf(sentCount, total)}>
        <Pill {...look} raised label={statuses[status]} />
      </Hero>
      <Card padded>
        <ProgressBar label={sendToMany} fraction={sentCount / Math.max(total, 1)} />
        {haltMessage && <Notice tone="waiting" message={haltMessage} />}
        <Text variant="detail" tone="neutral">
          {notes.filter(Boolean).join(' ')}
        </Text>
        {goesOn && <StopButton id={id} />}
      </Card>
      <Card>
        <TemplateRow {...batch} />
        <Row
          icon="grid-outline"
          iconTone="primary"
          title={batch.fileName}
          subtitle={joinWithDots(
            t.rowCount(batch.rowCount),
            startedAt && t.started(format.dateTime(startedAt)),
          )}
        />
      </Card>
    </Screen>
  );
}
