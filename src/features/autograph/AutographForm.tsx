import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { useRecordFirstView } from '@/features/envelope/use-record-first-view';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { DocumentToSign } from '@/features/signing/DocumentToSign';
import { useDocumentPane } from '@/features/viewer/use-document-pane';
import { AUTOGRAPH_TEXTS } from '@/lang/autograph';
import { COMMON_TEXTS } from '@/lang/common';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { autographDropped } from '@/store/unsent-autograph';
import { AutographPad } from './AutographPad';
import type { Purpose } from './purpose';
import { isAutograph, type Stroke } from './strokes';
import { useDrawing } from './use-drawing';

interface Props {
  envelope: Envelope;
  purpose: Purpose;
  abovePad?: ReactNode;
  belowPad?: ReactNode;
  onDrawn: (strokes: readonly Stroke[]) => void;
}

export function AutographForm({
  envelope,
  purpose,
  abovePad,
  belowPad,
  onDrawn,
}: Props): ReactNode {
  const t = { ...useTexts(AUTOGRAPH_TEXTS), ...purpose.texts };
  const common = useTexts(COMMON_TEXTS);
  const leave = useReturnToEnvelope(envelope.id);
  const offlineReason = useOnline() ? null : common.needsConnection;
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(state => state.unsentAutograph);
  const { strokes, add, clear, undo, redo } = useDrawing(
    unsent?.envelopeId === envelope.id ? unsent.strokes : [],
  );
  useEffect(() => () => void dispatch(autographDropped()), [dispatch]);
  const documentPane = useDocumentPane(envelope);
  useRecordFirstView(envelope);
  const advice = strokes.length === 0 ? t.drawFirst : t.drawMore;

  return (
    <Screen
      aside={documentPane}
      title={purpose.title}
      leading="close"
      onLeave={leave}
      footer={
        <Button
          icon={purpose.action === 'approve' ? 'checkmark-circle' : 'create'}
          label={t.proceed}
          disabledReason={offlineReason ?? (isAutograph(strokes) ? null : advice)}
          onPress={() => onDrawn(strokes)}
        />
      }
    >
      {abovePad}
      <Section title={t.autograph} icon="pencil-outline">
        <AutographPad strokes={strokes} onStroke={add} />
        <View style={styles.tools}>
          <TextButton
            repeatable
            icon="arrow-undo"
            label={t.undo}
            disabled={!undo}
            onPress={() => undo?.()}
          />
          <TextButton
            repeatable
            icon="arrow-redo"
            label={t.redo}
            disabled={!redo}
            onPress={() => redo?.()}
          />
          <TextButton
            icon="trash-outline"
            tone="bad"
            label={t.clear}
            disabled={strokes.length === 0}
            onPress={clear}
          />
        </View>
      </Section>
      {belowPad}
      <Section title={t.documents} icon="documents-outline">
        <Card>
          {envelope.documents.map(document => (
            <DocumentToSign key={document.id} envelope={envelope} document={document} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
