import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { typedPageNumber } from '@/features/viewer/page-number';
import { DocumentScreen } from '@/screens/document/DocumentScreen';

type Params = { id: string; documentId: string; copy?: string; page?: string };

export default function DocumentRoute(): ReactNode {
  const { id, documentId, copy, page } = useLocalSearchParams<Params>();
  return (
    <DocumentScreen
      envelopeId={id}
      documentId={documentId}
      copy={copy === 'signed' ? copy : 'original'}
      page={typedPageNumber(String(page))}
    />
  );
}
