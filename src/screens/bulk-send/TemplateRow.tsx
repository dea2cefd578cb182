import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';

interface Props {
  templateId: string;
  templateName: string;
  documents: readonly unknown[];
}

export function TemplateRow({ templateId, templateName, documents }: Props): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  return (
    <Row
      icon="copy-outline"
      iconTone="primary"
      title={templateName}
      subtitle={joinWithDots(t.template, t.documentCount(documents.length))}
      chevron
      onPress={() => router.dismissTo(routes.template(templateId))}
    />
  );
}
