import './worker-awake';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { listenForLosses } from './losses';
import { HEARTBEAT, HEARTBEAT_MS, LOSS, NUMBERED_FONT } from './worker-signals';

// The page runs this script itself where no worker starts.
if (typeof document === 'undefined') {
  listenForLosses(
    () => postMessage(LOSS),
    () => postMessage(NUMBERED_FONT),
  );
  setInterval(() => postMessage(HEARTBEAT), HEARTBEAT_MS);
}
