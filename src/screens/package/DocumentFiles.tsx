import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { useColors } from '@/contexts/theme';
import { useShareDocument } from '@/features/envelope/use-share-document';
import { DocumentRow } from '@/features/keeping/DocumentRow';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { PACKAGE_TEXTS } from '@/lang/package';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
}

export function DocumentFiles({ envelope, document }: Props): ReactNode {
  const t = useTexts(PACKAGE_TEXTS);
  const { preparing, preparingFiles } = useTexts(ENVELOPE_TEXTS);
  const spinner = <ActivityIndicator aria-hidden color={useColors().primary} />;
  const exporting = useShareDocument(envelope, document);
  const busyWith = exporting.isPending ? exporting.variables : null;

  if (!document.signedStorageKey) {
    return (
      <Card>
        <Row
          icon="hourglass-outline"
          title={preparing}
          subtitle={preparingFiles}
          status={spinner}
        />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <DocumentRow
          envelope={envelope}
          document={document}
          icon="eye-outline"
          title={t.view}
          subtitle={t.viewHint}
        />
        <Row
          icon="share-outline"
          iconTone="primary"
          title={t.share}
          status={busyWith === 'signed' && spinner}
          disabled={exporting.isPending}
          onPress={() => exporting.mutate('signed')}
        />
        <Row
          icon="download-outline"
          iconTone="primary"
          title={t.download}
          subtitle={t.downloadHint}
          status={busyWith === 'evidence' && spinner}
          disabled={exporting.isPending}
          onPress={() => exporting.mutate('evidence')}
        />
      </Card>
      <ErrorNotice error={exporting.error} />
    </>
  );
}
