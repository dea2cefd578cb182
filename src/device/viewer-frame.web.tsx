import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import * as v from 'valibot';
import { ViewerMessage, type AppMessage } from '@viewer/protocol';
import viewerPage from '../../assets/viewer.html';
import { blobOf } from './files-shared';
import type { ViewerFrameProps } from './viewer-frame-props';
import { useSilenceWatch } from './viewer-frame-silence';
import { loadPack } from './viewer-packs.web';

export function ViewerFrame({ ref, file, title, onEvent }: ViewerFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const fail = (): void => onEvent({ type: 'failed' });
  const { hasResponded, loaded, responded } = useSilenceWatch(fail);

  function send(message: AppMessage, transfer?: Transferable[]): void {
    // A sandboxed frame has no origin to name.
    frame.current?.contentWindow?.postMessage(message, '*', transfer);
  }

  async function answer(data: unknown): Promise<void> {
    const message = v.parse(ViewerMessage, data);
    responded();
    if (message.type !== 'read') return onEvent(message);
    const { id, pack, offset, length } = message;
    const blob = pack ? await loadPack(pack).catch(() => null) : blobOf(file);
    if (!blob) return send({ type: 'part', id, bytes: null });
    const bytes = new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    send({ type: 'part', id, bytes }, [bytes.buffer]);
  }
  const receive = useEffectEvent((data: unknown) => void answer(data).catch(fail));

  useImperativeHandle(ref, () => ({ send }));

  useEffect(() => {
    function listen({ source, data }: MessageEvent): void {
      if (source && source === frame.current?.contentWindow) receive(data);
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, []);

  return (
    <iframe
      ref={frame}
      src={Asset.fromModule(viewerPage).uri}
      sandbox="allow-scripts"
      title={title}
      style={{ flex: 1, minHeight: 0, border: 0, opacity: hasResponded ? 1 : 0 }}
      onLoad={loaded}
    />
  );
}
