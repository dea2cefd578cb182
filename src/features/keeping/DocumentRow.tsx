import type { ComponentProps, ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { askToKeep, stopKeeping } from '@/api/document-files';
import { useServerReachable } from '@/api/server-reachability';
import { useFileState } from '@/api/use-document-files';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { keptUnasked } from '@/features/envelope/kept-unasked';
import { copyToRead, openDocument } from '@/features/envelope/open-document';
import { KEEPING_TEXTS } from '@/lang/keeping';
import { RemoveSheet } from './RemoveSheet';
import { useKeepingWords } from './use-keeping-words';

interface Props extends Pick<ComponentProps<typeof Row>, 'icon' | 'title'> {
  envelope: Envelope;
  document: EnvelopeDocument;
  subtitle: string;
}

/** Opens a document of an open envelope, says whether it is on this device, and offers to change that. */
export function DocumentRow({ envelope, document, subtitle, ...row }: Props): ReactNode {
  const t = useTexts(KEEPING_TEXTS);
  const { whereabouts } = useKeepingWords();
  const reachable = useServerReachable();
  const removal = useSheets<'question'>();
  const { id, fileName } = document;
  const copy = copyToRead(document);
  const state = useFileState(id, copy);
  const isKeptUnasked = keptUnasked(envelope.documents).includes(document);
  const status = isKeptUnasked && state.status === 'absent' ? 'waiting' : state.status;

  /** Always a `RoundButton`, so that it keeps the focus as its job changes. */
  function control(): ReactNode {
    // One that is kept unasked would only come back.
    if (status === 'kept' && !isKeptUnasked) {
      return (
        <RoundButton
          icon="trash-outline"
          label={t.remove(fileName)}
          onPress={() => removal.open('question')}
        />
      );
    }
    if (status === 'kept' || !reachable) return null;
    if (state.isAsked) {
      return (
        <RoundButton
          icon="stop-circle-outline"
          label={t.stop(fileName)}
          onPress={() => stopKeeping(id, copy)}
        />
      );
    }
    if (status !== 'absent' && status !== 'failed') return null;
    return (
      <RoundButton
        icon="download-outline"
        label={t.keep(fileName)}
        onPress={() => askToKeep(id, copy)}
      />
    );
  }

  const trailing = control();
  return (
    <>
      <Row
        {...row}
        iconTone={reachable || status === 'kept' ? 'primary' : 'neutral'}
        subtitle={`${subtitle}\n${whereabouts(document, { ...state, status })}`}
        subtitleTone={reachable && status === 'failed' ? 'bad' : 'neutral'}
        chevron={!trailing}
        trailing={trailing}
        onPress={() => openDocument(document)}
      />
      <RemoveSheet sheet={removal} envelopeId={envelope.id} document={document} />
    </>
  );
}
