import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { APPROVE_TEXTS } from '@/lang/approve';
import { COMMON_TEXTS } from '@/lang/common';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { routes } from '@/routes';
import { AutographPad } from './AutographPad';
import { isAutograph, type Stroke } from './strokes';
import { useDrawing } from './use-drawing';

interface Props {
  envelope: Envelope;
  onApprove: (strokes: readonly Stroke[]) => void;
}

export function ApproveForm({ envelope, onApprove }: Props): ReactNode {
  const t = useTexts(APPROVE_TEXTS);
  const { pages } = useTexts(ENVELOPE_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const router = useRouter();
  const leave = useReturnToEnvelope(envelope.id);
  const offlineReason = useOnline() ? null : common.needsConnection;
  const { strokes, add, clear, undo, redo } = useDrawing();
  const advice = strokes.length === 0 ? t.drawFirst : t.drawMore;

  return (
    <Screen
      title={envelope.title}
      leading="close"
      onLeave={leave}
      footer={
        <Button
          icon="checkmark-circle"
          label={t.approve}
          disabledReason={offlineReason ?? (isAutograph(strokes) ? null : advice)}
          onPress={() => onApprove(strokes)}
        />
      }
    >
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
      <Section title={t.documents} icon="documents-outline">
        <Card>
          {envelope.documents.map(({ id, fileName, pageCount }) => (
            <Row
              key={id}
              chevron
              icon="document-text-outline"
              iconTone="primary"
              title={fileName}
              subtitle={pages(pageCount)}
              onPress={() => router.push(routes.document({ id, envelopeId: envelope.id }))}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
