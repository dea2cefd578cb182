import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { readAgain } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useWriter } from '@/api/writes';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useGoBack } from '@/components/use-go-back';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';

interface Props {
  sheet: SheetControl;
  template: Template;
}

export function DeleteTemplateSheet({ sheet, template: { id, name } }: Props): ReactNode {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const write = useWriter();
  const goBack = useGoBack();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => write('deleteTemplate', { id }),
    onSuccess() {
      void readAgain(queryKeys.templateList);
      sheet.close(goBack);
    },
  });

  return (
    <ConfirmSheet
      {...sheet.props}
      destructive
      needsConnection
      title={t.deleteQuestion}
      message={t.deleteWarning(name)}
      confirmLabel={common.delete}
      busy={isPending || isSuccess}
      error={error}
      onConfirm={mutate}
    />
  );
}
