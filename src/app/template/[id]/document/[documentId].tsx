import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TemplateDocumentScreen } from '@/screens/template/TemplateDocumentScreen';

export default function TemplateDocumentRoute(): ReactNode {
  const { id, documentId } = useLocalSearchParams<{ id: string; documentId: string }>();
  return <TemplateDocumentScreen templateId={id} documentId={documentId} />;
}
