import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ReasonRequest } from '@core/schemas/envelope';
import { useWriter } from '@/api/writes';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';

interface Props {
  sheet: SheetControl;
  id: string;
  action: 'void' | 'reject';
}

export function ReasonSheet({ sheet, id, action }: Props): ReactNode {
  const t = useTexts(ENVELOPE_MENU_TEXTS);
  const { control, handleSubmit, formState } = useSchemaForm(ReasonRequest, { reason: '' });
  const write = useWriter();
  const ending = useMutation({
    mutationFn: (body: { reason: string }) => write(`${action}Envelope`, { id, body }),
    onSuccess: () => sheet.close(),
  });

  return (
    <FormSheet
      sheet={sheet}
      title={t[`${action}Question`]}
      submitLabel={t[`${action}Envelope`]}
      destructive
      dirty={formState.isDirty}
      mutation={ending}
      onSubmit={handleSubmit(body => ending.mutate(body))}
    >
      <Text tone="neutral" center>
        {t.endWarning}
      </Text>
      <FormField control={control} name="reason" label={t.reason} multiline />
    </FormSheet>
  );
}
