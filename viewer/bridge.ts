import type { AppMessage, ViewerMessage } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

const isFramed = window.parent !== window;

export function tellApp(message: ViewerMessage): void {
  if (isFramed) window.parent.postMessage(message, location.origin);
  else window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

export function listenToApp(handle: (message: AppMessage) => void): void {
  function receive(event: MessageEvent): void {
    if (!isFramed) handle(JSON.parse(event.data as string) as AppMessage);
    else if (event.source === window.parent) handle(event.data as AppMessage);
  }
  // iOS dispatches on the window and Android on the document: capturing hears both.
  window.addEventListener('message', receive, { capture: true });
}
