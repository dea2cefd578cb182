import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { hasCode } from '@/api/unreachable-error';
import { useWriter } from '@/api/writes';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { Text } from '@/components/Text';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { CodeForm } from '@/features/sign-in/CodeForm';
import { sendCode, useSentCode } from '@/features/sign-in/sent-code';
import { AUTOGRAPH_TEXTS } from '@/lang/autograph';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { useAppDispatch } from '@/store/hooks';
import { autographKept } from '@/store/unsent-autograph';
import { AutographPreview, type AutographImage } from './AutographPreview';
import type { Purpose } from './purpose';
import type { Stroke } from './strokes';

interface Props {
  visible: boolean;
  latest: Envelope;
  purpose: Purpose;
  strokes: readonly Stroke[];
  onClose: () => void;
  onClosed: (sent: boolean) => void;
}

/** Confirms an autograph and sends it. Where the server wants a new code, it is typed here. */
export function AutographSheet(props: Props): ReactNode {
  const { visible, latest, purpose, strokes, onClose, onClosed } = props;
  const { texts, consent } = purpose;
  const { whyCode } = useTexts(AUTOGRAPH_TEXTS);
  const { checkMail, codeSent } = useTexts(SIGN_IN_TEXTS);
  const { email } = useAccount();
  const sentCode = useSentCode();
  const dispatch = useAppDispatch();
  const write = useWriter();
  const preview = useRef<AutographImage>(null);
  // Made once: the preview gives way to the code's field.
  const png = useRef<Promise<string>>(undefined);

  const sending = useMutation({
    async mutationFn(autograph: Promise<string>) {
      try {
        await purpose.send(write, await autograph);
      } catch (error) {
        if (hasCode(error, 'fresh_code_required')) await askForCode();
        throw error;
      }
    },
    onSuccess() {
      haptics.success();
      onClose();
    },
    onError: () => haptics.failure(),
  });

  async function askForCode(): Promise<void> {
    dispatch(autographKept({ envelopeId: latest.id, strokes }));
    // Another would cancel the one that they went to fetch.
    if (sentCode.to.email !== email) await sendCode({ email });
  }

  function send(): void {
    png.current ??= preview.current?.toPng();
    if (png.current && !sending.isSuccess) sending.mutate(png.current);
  }

  const needsCode = hasCode(sending.error, 'fresh_code_required');
  // It was voided, or is done after all: the screen behind says which.
  const overtaken = latest.myAction !== purpose.action && !sending.isPending;
  return (
    <Sheet
      visible={visible && sentCode.isKnown && !overtaken}
      title={needsCode ? checkMail : texts.confirmTitle(latest.documents.length)}
      dismissible={!sending.isPending}
      onClose={onClose}
      onClosed={() => onClosed(sending.isSuccess)}
      footer={
        !needsCode && <SubmitButton label={texts.confirm} mutation={sending} onPress={send} />
      }
    >
      {needsCode ? (
        <>
          <Text variant="detail" tone="neutral" center>
            {`${whyCode} ${codeSent(email)}`}
          </Text>
          <CodeForm to={{ email }} submitLabel={texts.confirm} onAccepted={send} />
        </>
      ) : (
        <>
          {consent !== undefined && <Text variant="detail">{consent}</Text>}
          <AutographPreview ref={preview} strokes={strokes} />
          <Text variant="detail" tone="neutral" center>
            {texts.confirmMessage}
          </Text>
        </>
      )}
    </Sheet>
  );
}
