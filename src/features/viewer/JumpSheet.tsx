import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useSchemaForm } from '@/components/use-schema-form';
import { useTexts } from '@/contexts/language';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { typedPageNumber } from './page-number';

interface Props {
  visible: boolean;
  pageCount: number;
  onGoTo: (page: number) => void;
  onClose: () => void;
}

export function JumpSheet({ visible, pageCount, onGoTo, onClose }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const Page = v.pipe(
    v.string(),
    v.transform(typedPageNumber),
    v.number(t.jumpError(pageCount)),
    v.maxValue(pageCount, t.jumpError(pageCount)),
  );
  const { control, handleSubmit, reset } = useSchemaForm(v.object({ page: Page }), { page: '' });
  const jump = handleSubmit(({ page }) => {
    onGoTo(page);
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      title={t.jumpTitle}
      onClose={onClose}
      onClosed={() => reset()}
      footer={<Button label={t.jump} onPress={() => void jump()} />}
    >
      <FormField
        control={control}
        name="page"
        label={t.jumpField(pageCount)}
        inputMode="numeric"
        enterKeyHint="go"
        autoFocus
        onSubmitEditing={() => void jump()}
      />
    </Sheet>
  );
}
