import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import * as v from 'valibot';
import { ViewerMessage, type AppMessage } from '@viewer/protocol';
import viewerPage from '../../assets/viewer.html';
import { blobOf } from './files-shared';
import { answerRead } from './viewer-answer';
import type { ViewerFrameProps } from './viewer-frame-props';
import { useSilenceWatch } from './viewer-frame-silence';
import { loadPack } from './viewer-packs.web';

export function ViewerFrame({ ref, file, title, onEvent }: ViewerFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const fail = (): void => onEvent({ type: 'failed' });
  const { hasResponded, loaded, responded } = useSilenceWatch(fail);

  function send(message: AppMessage): void {
    // A sandboxed frame has no origin to name. A thousand boxes cross far faster as text.
    frame.current?.contentWindow?.postMessage(JSON.stringify(message), '*');
  }

  async function answer(viewer: Window, data: unknown): Promise<void> {
    const message = v.parse(ViewerMessage, data);
    responded();
    if (message.type !== 'read') return onEvent(message);
    const blob = message.pack ? await loadPack(message.pack).catch(() => null) : blobOf(file);
    await answerRead(viewer, message, blob);
  }
  const receive = useEffectEvent(
    (viewer: Window, data: unknown) => void answer(viewer, data).catch(fail),
  );

  useImperativeHandle(ref, () => ({ send }));

  useEffect(() => {
    function listen({ source, data }: MessageEvent): void {
      const viewer = frame.current?.contentWindow;
      if (viewer && source === viewer) receive(viewer, data);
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
