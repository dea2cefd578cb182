import type { AppMessage, SurveyMessage } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

const isFramed = window.parent !== window;

export function tellApp(message: SurveyMessage): void {
  if (isFramed) window.parent.postMessage(message, location.origin);
  else window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

export function listenToApp(handle: (message: AppMessage) => void): void {
  function receive({ source, data }: MessageEvent<AppMessage | string>): void {
    if (isFramed && source !== window.parent) return;
    handle(typeof data === 'string' ? (JSON.parse(data) as AppMessage) : data);
  }
  // iOS dispatches on the window and Android on the document: capturing hears both.
  window.addEventListener('message', receive, { capture: true });
}
