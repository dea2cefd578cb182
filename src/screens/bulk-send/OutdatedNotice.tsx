import type { ReactNode } from 'react';
import type { BulkSend } from '@core/schemas/bulk-send';
import { useTemplate } from '@/api/templates';
import { hasCode } from '@/api/unreachable-error';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';

/** A batch keeps the template that its rows were checked against, so a later fix is not in it. */
export function OutdatedNotice({ batch }: { batch: BulkSend }): ReactNode {
  const t = useTexts(BULK_SEND_TEXTS);
  const { data: template, error } = useTemplate(batch.templateId);
  if (hasCode(error, 'not_found')) return <Notice tone="waiting" message={t.templateGone} />;
  if (!template || template.updatedAt <= batch.createdAt) return null;
  return <Notice tone="waiting" message={t.templateChanged} />;
}
