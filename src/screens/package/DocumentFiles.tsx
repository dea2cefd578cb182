import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { distinctName } from '@core/distinct-name';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { loadDocumentFile } from '@/api/document-files';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { useColors } from '@/contexts/theme';
import { withoutPdfExtension } from '@/device/file-name';
import { shareFile } from '@/device/share';
import { openDocument } from '@/features/envelope/open-document';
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
  const exporting = useMutation({
    async mutationFn(copy: 'signed' | 'evidence') {
      const name = t[`${copy}Name`](
        withoutPdfExtension(distinctName(document, envelope.documents)),
      );
      await shareFile(await loadDocumentFile(document.id, copy), name);
    },
  });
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
        <Row
          icon="eye-outline"
          iconTone="primary"
          title={t.view}
          subtitle={t.viewHint}
          chevron
          onPress={() => openDocument(document)}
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
