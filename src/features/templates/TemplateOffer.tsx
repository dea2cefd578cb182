import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTemplates } from '@/api/templates';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { routes } from '@/routes';

/** Takes the place of a new, empty draft. Someone with no template sees nothing. */
export function TemplateOffer(): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  const templates = useTemplates().data ?? [];
  const only = templates.length === 1 ? templates[0] : undefined;
  if (templates.length === 0) return null;

  return (
    <Card>
      <Row
        icon="copy-outline"
        iconTone="primary"
        title={t.startFrom}
        subtitle={only?.name ?? t.count(templates.length)}
        chevron
        onPress={() => router.replace(only ? routes.template(only.id) : routes.templates)}
      />
    </Card>
  );
}
