import { AWAKE } from './worker-signals';

// A file of its own, so that it runs before pdf.js does.
if (typeof document === 'undefined') postMessage(AWAKE);
