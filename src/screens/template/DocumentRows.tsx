import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { useOnline } from '@/api/use-online';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { EDITOR_TEXTS } from '@/lang/editor';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { MARK_TEXTS } from '@/lang/marks';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import type { TemplateSheet } from './TemplateSheets';
import type { DocumentUpload } from './use-document-upload';

interface Props {
  template: Template;
  upload: DocumentUpload;
  /** Missing for someone who may only use the template. */
  onOpen?: (sheet: TemplateSheet) => void;
}

export function DocumentRows({ template, upload, onOpen }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const envelope = useTexts(ENVELOPE_TEXTS);
  const { placed } = useTexts(MARK_TEXTS);
  const online = useOnline();

  return (
    <Section icon="documents-outline" title={envelope.documents}>
      <Card>
        {template.documents.map(document => {
          const marks = template.marks.filter(mark => mark.documentId === document.id).length;
          return (
            <Row
              key={document.id}
              icon="document-text-outline"
              iconTone="primary"
              title={document.fileName}
              subtitle={joinWithDots(
                envelope.pages(document.pageCount),
                marks > 0 && placed(marks),
              )}
              chevron
              onPress={() =>
                onOpen
                  ? onOpen({ kind: 'document', document })
                  : router.push(routes.templateDocument(template.id, document.id))
              }
            />
          );
        })}
        {upload.sending !== null && (
          <Row icon="cloud-upload-outline" title={upload.sending} subtitle={t.checkingFile} />
        )}
        {onOpen && (
          <Row
            icon="add-circle-outline"
            tone="primary"
            title={t.addDocuments}
            disabled={!online || upload.sending !== null}
            onPress={() => upload.pick()}
          />
        )}
      </Card>
    </Section>
  );
}
