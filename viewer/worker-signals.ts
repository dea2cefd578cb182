/** What the worker says to the page, besides pdf.js's own messages. */
export const AWAKE = 'awake';
export const LOSS = 'loss';
export const NUMBERED_FONT = 'numbered font';
export const HEARTBEAT = 'heartbeat';

export const HEARTBEAT_MS = 2000;
