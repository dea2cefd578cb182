import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { typedPageNumber } from '@/features/viewer/page-number';
import { laterScreen } from '@/later-screens/later-screen';

const TemplateDocumentScreen = laterScreen('TemplateDocumentScreen');

type Params = { id: string; documentId: string; page?: string };

export default function TemplateDocumentRoute(): ReactNode {
  const { id, documentId, page = '' } = useLocalSearchParams<Params>();
  return (
    <TemplateDocumentScreen templateId={id} documentId={documentId} page={typedPageNumber(page)} />
  );
}
