import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { useWriter } from '@/api/writes';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { APPROVE_TEXTS } from '@/lang/approve';
import { AutographPreview, type AutographImage } from './AutographPreview';
import type { Stroke } from './strokes';

interface Props {
  visible: boolean;
  envelope: Envelope;
  strokes: readonly Stroke[];
  onClose: () => void;
  onClosed: (approved: boolean) => void;
}

export function ApprovalSheet({ envelope, strokes, onClosed, ...sheet }: Props): ReactNode {
  const t = useTexts(APPROVE_TEXTS);
  const preview = useRef<AutographImage>(null);
  const write = useWriter();
  const approval = useMutation({
    mutationFn: async (image: AutographImage) =>
      write('approveEnvelope', { id: envelope.id, body: { autograph: await image.toPng() } }),
    onSuccess() {
      haptics.success();
      sheet.onClose();
    },
    onError: () => haptics.failure(),
  });

  return (
    <Sheet
      {...sheet}
      title={t.confirmTitle(envelope.documents.length)}
      dismissible={!approval.isPending}
      onClosed={() => onClosed(approval.isSuccess)}
      footer={
        <SubmitButton
          label={t.confirm}
          mutation={approval}
          onPress={() => preview.current && !approval.isSuccess && approval.mutate(preview.current)}
        />
      }
    >
      <AutographPreview ref={preview} strokes={strokes} />
      <Text variant="detail" tone="neutral" center>
        {t.confirmMessage}
      </Text>
    </Sheet>
  );
}
