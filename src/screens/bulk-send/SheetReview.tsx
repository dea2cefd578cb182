import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { BulkSend } from '@core/schemas/bulk-send';
import { useOnline } from '@/api/use-online';
import { useWriter } from '@/api/writes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Toggle } from '@/components/Toggle';
import { useTexts } from '@/contexts/language';
import { DropTarget } from '@/features/files/DropTarget';
import { DocumentsPreview } from '@/features/templates/DocumentsPreview';
import { rowDocuments } from '@/features/templates/pdf-sources';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { COMMON_TEXTS } from '@/lang/common';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { envelopesOf } from './envelope-count';
import { Findings } from './Findings';
import { OutdatedNotice } from './OutdatedNotice';
import { RowChooser } from './RowChooser';
import { SampleSheetRow } from './SampleSheetRow';
import { TemplateRow } from './TemplateRow';
import { useSheetUpload } from './use-sheet-upload';

interface Props {
  batch: BulkSend;
  onSend: (skipRepeated: boolean) => void;
  onDiscard: () => void;
}

/** A sheet that has been checked, and of which nothing has gone. */
export function SheetReview({ batch, onSend, onDiscard }: Props): ReactNode {
  const { id, isMine, lastRow, problemCount, problemRowCount, repeatedCount } = batch;
  const t = useTexts(BULK_SEND_TEXTS);
  const { sendToMany } = useTexts(TEMPLATE_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const online = useOnline();
  const write = useWriter();
  const [skipRepeated, setSkipRepeated] = useState(true);
  const [row, setRow] = useState(batch.firstRow);

  // If this fails, the old sheet stays listed as unsent until the server sweeps it.
  const discarding = useMutation({ mutationFn: () => write('discardBulkSend', { id }) });
  const upload = useSheetUpload(batch, replacement => {
    discarding.mutate();
    navigation.setParams({ id: replacement.id });
  });

  const count = envelopesOf(batch, skipRepeated);
  const canAct = isMine && online && !upload.isChecking;
  const summary = joinWithDots(
    count > 0 && t.envelopeCount(count),
    count > 0 && t.recordCount(count * batch.recordsPerEnvelope),
    problemCount > 0 ? t.fixToSend(problemRowCount) : count === 0 && t.nothingNew,
  );

  return (
    <Screen
      title={sendToMany}
      leading="close"
      actions={
        isMine && <RoundButton icon="trash-outline" label={t.discardSheet} onPress={onDiscard} />
      }
      aside={
        row !== null && (
          <DocumentsPreview
            documents={batch.documents}
            sourceOf={rowDocuments(id, row)}
            caption={t.row(row)}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={upload.error} />
          <Text variant="caption" tone="neutral" center aria-live="polite">
            {online ? summary : needsConnection}
          </Text>
          <Button
            icon="paper-plane"
            label={upload.isChecking ? t.checking : t.send(count)}
            busy={upload.isChecking}
            disabled={!canAct || problemCount > 0 || count === 0}
            onPress={() => onSend(skipRepeated)}
          />
        </>
      }
    >
      <Card>
        <TemplateRow {...batch} />
        <Row
          icon="grid-outline"
          iconTone="primary"
          title={batch.fileName}
          subtitle={batch.rowCount > 0 ? t.rowCount(batch.rowCount) : null}
          trailing={<TextButton label={t.replace} disabled={!canAct} onPress={upload.pick} />}
        />
        {batch.rowCount === 0 && <SampleSheetRow {...batch} />}
      </Card>
      <OutdatedNotice batch={batch} />
      <Findings
        tone="bad"
        title={t.rowsToFix(problemRowCount)}
        listed={batch.problems}
        count={problemCount}
      />
      <Findings
        tone="waiting"
        title={t.warnings(batch.warningCount)}
        listed={batch.warnings}
        count={batch.warningCount}
      >
        {repeatedCount > 0 && (
          <Row
            icon="remove-circle-outline"
            title={t.skipRepeated(repeatedCount)}
            subtitle={t.skipRepeatedHint}
            trailing={
              <Toggle
                label={t.skipRepeated(repeatedCount)}
                on={skipRepeated}
                onChange={setSkipRepeated}
              />
            }
          />
        )}
      </Findings>
      {row !== null && lastRow !== null && (
        <RowChooser {...{ id, row, lastRow }} onChoose={setRow} />
      )}
      <DropTarget label={t.drop} active={canAct} onFiles={upload.take} />
    </Screen>
  );
}
