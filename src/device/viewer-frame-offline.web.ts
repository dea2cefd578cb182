import { Asset } from 'expo-asset';
import viewerPage from '../../assets/viewer.html';

let isKept = false;

/** Browsers cache a frame's page apart from what fetch gets, so it is loaded once in a frame. */
export function keepViewerForOffline(): void {
  if (isKept) return;
  isKept = true;
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.sandbox.add('allow-scripts');
  frame.src = Asset.fromModule(viewerPage).uri;
  frame.onload = () => frame.remove();
  document.body.append(frame);
}
