import { Asset } from 'expo-asset';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import * as v from 'valibot';
import { ViewerMessage, type AppMessage } from '@viewer/protocol';
import viewerPage from '../../assets/viewer.html';
import { readBytes } from './files';
import type { ViewerFrameProps } from './viewer-frame-props';

// A frame that could not be fetched also reports that it loaded; only its silence tells.
const RESPONSE_TIMEOUT_MS = 3000;

export function ViewerFrame({ ref, file, title, onEvent }: ViewerFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasResponded, setHasResponded] = useState(false);
  const fail = useEffectEvent(() => onEvent({ type: 'failed' }));

  function send(message: AppMessage, transfer?: Transferable[]): void {
    // A sandboxed frame has no origin to name.
    frame.current?.contentWindow?.postMessage(message, '*', transfer);
  }

  const receive = useEffectEvent(async (data: unknown) => {
    const message = v.parse(ViewerMessage, data);
    setHasResponded(true);
    if (message.type !== 'read') return onEvent(message);
    const { id, offset, length } = message;
    const bytes = await readBytes(file, { start: offset, end: offset + length });
    send({ type: 'part', id, bytes }, [bytes.buffer]);
  });

  useImperativeHandle(ref, () => ({ send }));

  useEffect(() => {
    function listen({ source, data }: MessageEvent): void {
      if (source && source === frame.current?.contentWindow) receive(data).catch(() => fail());
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, []);

  useEffect(() => {
    if (!hasLoaded || hasResponded) return undefined;
    const timer = setTimeout(() => fail(), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, hasResponded]);

  return (
    <iframe
      ref={frame}
      src={Asset.fromModule(viewerPage).uri}
      sandbox="allow-scripts"
      title={title}
      style={{ flex: 1, minHeight: 0, border: 0, opacity: hasResponded ? 1 : 0 }}
      onLoad={() => setHasLoaded(true)}
    />
  );
}
