import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTemplate } from '@/api/templates';
import { hasCode } from '@/api/unreachable-error';
import { Row } from '@/components/Row';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { routes } from '@/routes';

interface Props {
  sheet: SheetControl;
  templateId: string;
  disabled: boolean;
  onCopy: () => void;
}

/** A copy of an envelope that was filled in would hand one person's details to the next. */
export function UseTemplateAgainRow({ sheet, templateId, disabled, onCopy }: Props): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  const menu = useTexts(ENVELOPE_MENU_TEXTS);
  const { data: template, error } = useTemplate(templateId);

  return hasCode(error, 'not_found') ? (
    <Row
      icon="copy-outline"
      title={t.copyFilled}
      subtitle={t.copyFilledHint}
      subtitleTone="waiting"
      disabled={disabled}
      onPress={onCopy}
    />
  ) : (
    <Row
      icon="copy-outline"
      title={menu.useAgain}
      subtitle={t.fromTemplate(template?.name ?? '…')}
      disabled={disabled}
      onPress={() => sheet.close(() => router.push(routes.fillTemplate(templateId)))}
    />
  );
}
