import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { ViewerMessage, type AppMessage } from '@viewer/protocol';
// Only this API turns a range of a file into base64 natively, off the JavaScript thread.
import { readAsStringAsync } from 'expo-file-system/legacy';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import * as v from 'valibot';
import viewerPage from '../../assets/viewer.html';
import type { ViewerFrameProps } from './viewer-frame-props';
import { useSilenceWatch } from './viewer-frame-silence';
import { loadPack } from './viewer-packs';

const OWN_ADDRESS = 'about:blank';

// Given as text, the page has no origin and the WebView needs no access to files at all.
async function readViewerPage(): Promise<{ html: string }> {
  const { localUri, uri } = await Asset.fromModule(viewerPage).downloadAsync();
  return { html: await readAsStringAsync(localUri ?? uri) };
}

export function ViewerFrame({ ref, file, onEvent }: ViewerFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const page = useQuery({
    queryKey: ['viewer-page'],
    queryFn: readViewerPage,
    networkMode: 'always',
    staleTime: 'static',
  });
  const fail = (): void => onEvent({ type: 'failed' });
  const { loaded, responded } = useSilenceWatch(fail);

  function send(message: AppMessage): void {
    webView.current?.postMessage(JSON.stringify(message));
  }

  async function receive(text: string): Promise<void> {
    const message = v.parse(ViewerMessage, JSON.parse(text));
    responded();
    if (message.type !== 'read') return onEvent(message);
    const { id, pack, offset: position, length } = message;
    const uri = pack ? await loadPack(pack).catch(() => null) : file.uri;
    const bytes = uri && (await readAsStringAsync(uri, { encoding: 'base64', position, length }));
    send({ type: 'part', id, bytes });
  }

  useImperativeHandle(ref, () => ({ send }));
  useEffect(() => {
    if (page.isError) onEvent({ type: 'failed' });
  }, [page.isError, onEvent]);

  if (!page.data) return null;
  return (
    <WebView
      ref={webView}
      source={page.data}
      style={styles.frame}
      onMessage={event => void receive(event.nativeEvent.data).catch(fail)}
      onLoad={loaded}
      onError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      // An address outside this list would open in the browser, so all reach the refusal below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === OWN_ADDRESS}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });
