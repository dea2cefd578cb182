import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEnvelope } from '@/api/envelopes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import type { Copy } from '@/features/viewer/DocumentPages';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { routes } from '@/routes';
import { Reader } from './Reader';
import { UnsealedState } from './UnsealedState';
import { useExits } from './use-exits';

interface Props {
  envelopeId: string;
  documentId: string;
  copy: Copy;
  /** The page that a link to a comment points at. */
  page?: number;
}

export function DocumentScreen({ envelopeId, documentId, copy, page }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const exits = useExits(envelopeId);

  return (
    <QueryScreen query={useEnvelope(envelopeId)}>
      {envelope => {
        const document = envelope.documents.find(({ id }) => id === documentId);
        if (document && (copy === 'original' || document.signedStorageKey)) {
          return (
            <Reader
              key={`${documentId}/${copy}`}
              envelope={envelope}
              document={document}
              copy={copy}
              linkedPage={page}
              exits={exits}
            />
          );
        }
        return (
          <Screen title={document?.fileName ?? t.document} onLeave={exits.back}>
            {document ? (
              <UnsealedState isPreparing={envelope.status === 'completed'} />
            ) : (
              <EmptyState icon="document-outline" title={t.missingTitle}>
                <Button
                  label={t.openEnvelope}
                  onPress={() => router.dismissTo(routes.envelope(envelopeId))}
                />
              </EmptyState>
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
