import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { BulkSend } from '@core/schemas/bulk-send';
import { storeBulkSend } from '@/api/bulk-sends';
import { useOnline } from '@/api/use-online';
import { newWriteKey, writeWithKey } from '@/api/writes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useFormat, useTexts } from '@/contexts/language';
import { BULK_STATUS_LOOKS, rowsToSend } from '@/features/templates/bulk-status';
import { BULK_SEND_TEXTS, BULK_STATUS_TEXTS } from '@/lang/bulk-send';
import { COMMON_TEXTS } from '@/lang/common';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { TemplateRow } from './TemplateRow';

interface Props {
  batch: BulkSend;
  onRefresh: () => unknown;
  onDiscard: () => void;
}

/** The server does the sending, so this shows the same from any device and after any restart. */
export function SendingProgress({ batch, onRefresh, onDiscard }: Props): ReactNode {
  const { id, status, sentCount, skippedCount, haltMessage, resumesAt, startedAt } = batch;
  const t = useTexts(BULK_SEND_TEXTS);
  const statuses = useTexts(BULK_STATUS_TEXTS);
  const { sendToMany } = useTexts(TEMPLATE_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const format = useFormat();
  const online = useOnline();
  // Both can be repeated, and an old key would answer a later Stop with the first one's reply.
  const change = useMutation({
    mutationFn: (call: 'startBulkSend' | 'stopBulkSend') =>
      writeWithKey(newWriteKey(), call, { id }),
    onSuccess: storeBulkSend,
  });

  const total = rowsToSend(batch);
  const look = BULK_STATUS_LOOKS[status];
  const goesOn = status === 'sending' || (status === 'halted' && resumesAt !== null);
  const waits = !goesOn && (status === 'stopped' || status === 'halted');
  const control = { busy: change.isPending, disabledReason: online ? null : needsConnection };
  const notes = [
    skippedCount > 0 && t.skipped(skippedCount),
    status === 'sending' && t.goesOn,
    resumesAt && t.resumesAt(format.dateTime(resumesAt)),
    waits && t.keptFor,
    status === 'discarded' && t.neverSent(total - sentCount),
    status === 'done' && t.allGone,
  ];

  return (
    <Screen
      onRefresh={onRefresh}
      footer={
        <Button
          variant={waits ? 'secondary' : 'primary'}
          icon="file-tray"
          label={t.seeInInbox}
          disabledReason={sentCount === 0 ? t.noneSent : null}
          onPress={() => router.dismissTo(routes.bulkSendInbox(batch))}
        />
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
        <ErrorNotice error={change.error} />
        {goesOn && (
          <Button
            {...control}
            variant="danger"
            icon="stop"
            label={t.stop}
            onPress={() => change.mutate('stopBulkSend')}
          />
        )}
        {waits && batch.isMine && (
          <>
            <Button
              {...control}
              icon="paper-plane"
              label={t.resume}
              onPress={() => change.mutate('startBulkSend')}
            />
            <TextButton tone="bad" label={t.discardRest} onPress={onDiscard} />
          </>
        )}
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
