import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { useTexts } from '@/contexts/language';
import type { Copy } from '@/features/viewer/DocumentPages';
import { COMMON_TEXTS } from '@/lang/common';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { routes } from '@/routes';
import type { Exits } from './use-exits';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  copy: Copy;
  exits: Exits;
}

/** The viewer's main button: the next document, and after the last, what is asked of the reader. */
export function OnwardButton({ envelope, document, copy, exits }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const actions = useTexts(ENVELOPE_TEXTS);
  const { done } = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const { myAction: action, documents } = envelope;
  const next = documents[documents.indexOf(document) + 1];

  if (next) {
    const address = routes.document(next, copy);
    return <Button label={t.nextDocument} onPress={() => router.replace(address)} />;
  }
  if (!action || exits.isInBatch) {
    return <Button variant={action ? 'primary' : 'secondary'} label={done} onPress={exits.back} />;
  }
  return (
    <Button
      icon="create"
      label={actions[action]}
      disabledReason={online ? null : t.needsConnection}
      onPress={() => exits.proceedTo(action)}
    />
  );
}
