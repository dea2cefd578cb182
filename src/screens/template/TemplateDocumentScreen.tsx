import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTemplate } from '@/api/templates';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { routes } from '@/routes';
import { FieldPlacer } from './FieldPlacer';
import { TemplatePages } from './TemplatePages';

interface Props {
  templateId: string;
  documentId: string;
  page?: number;
}

export function TemplateDocumentScreen({ templateId, documentId, page }: Props): ReactNode {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const onLeave = (): void => router.dismissTo(routes.template(templateId));

  return (
    <QueryScreen query={useTemplate(templateId)}>
      {template => {
        const document = template.documents.find(({ id }) => id === documentId);
        if (document && template.canEdit) {
          return <FieldPlacer key={document.sha256} {...{ template, document, page, onLeave }} />;
        }
        return (
          <Screen title={template.name} scroll={false} wide onLeave={onLeave}>
            {document ? (
              <TemplatePages template={template} documents={[document]} page={page} />
            ) : (
              <EmptyState icon="eye-off" tone="neutral" title={t.documentGone} />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
