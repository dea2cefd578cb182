import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { Card } from '@/components/Card';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import type { Copy } from '@/features/viewer/DocumentPages';
import type { Viewer } from '@/features/viewer/use-viewer';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { routes } from '@/routes';
import { MarkList } from './MarkList';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  copy: Copy;
  viewer: Viewer;
  onShare: (copy: Copy) => void;
}

export function DocumentMenu({ envelope, document, copy, viewer, onShare }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const sheet = useSheets<'menu'>();

  function turnPage(): void {
    viewer.send({ type: 'turn' });
    sheet.close();
  }

  function revealMark(id: string): void {
    viewer.send({ type: 'reveal-box', id });
    sheet.close();
  }

  function show(chosen: EnvelopeDocument): void {
    sheet.close(() => chosen.id !== document.id && router.replace(routes.document(chosen, copy)));
  }

  return (
    <>
      <RoundButton
        icon="ellipsis-horizontal"
        label={t.options}
        onPress={() => sheet.open('menu')}
      />
      <Sheet {...sheet.props} title={t.document}>
        <Card inner>
          {copy === 'signed' && (
            <Row
              icon="ribbon-outline"
              title={t.shareSigned}
              onPress={() => sheet.close(() => onShare('signed'))}
            />
          )}
          <Row
            icon="share-outline"
            title={t.shareOriginal}
            onPress={() => sheet.close(() => onShare('original'))}
          />
          <Row
            icon="reload-outline"
            title={t.turn}
            subtitle={t.turnHint}
            disabled={!viewer.position}
            onPress={turnPage}
          />
        </Card>
        {copy === 'original' && (
          <MarkList
            envelope={envelope}
            documentId={document.id}
            page={viewer.page}
            onReveal={revealMark}
          />
        )}
        <Card inner>
          {envelope.documents.map(other => (
            <Row
              key={other.id}
              icon="document-text-outline"
              title={other.fileName}
              checked={other.id === document.id}
              onPress={() => show(other)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
