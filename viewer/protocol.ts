import * as v from 'valibot';

/** The most that one message carries: a phone's bridge stalls on more. */
export const PART_BYTES = 768 * 1024;

/** At 1 a page fits the width of the screen. */
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

export interface Appearance {
  background: string;
  scheme: 'light' | 'dark';
  language: string;
  title: string;
  /** The word before a page's number, for screen readers. */
  pageWord: string;
  pageFailedText: string;
}

export type AppMessage =
  | { type: 'appearance'; appearance: Appearance }
  | { type: 'open'; size: number; page: number }
  /** Answers `read`. The bytes are base64 where the bridge carries only text. */
  | { type: 'part'; id: number; bytes: Uint8Array | string }
  | { type: 'go-to'; page: number }
  | { type: 'zoom'; direction: 'in' | 'out' };

const Whole = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The page draws a stranger's file, so the app checks whatever it says. */
export const ViewerMessage = v.variant('type', [
  v.object({ type: v.literal('ready') }),
  v.object({
    type: v.literal('read'),
    id: Whole,
    offset: Whole,
    length: v.pipe(Whole, v.maxValue(PART_BYTES)),
  }),
  /** Sent once the first page is drawn, and then on every change. */
  v.object({ type: v.literal('position'), page: Whole, pageCount: Whole, zoom: v.number() }),
  v.object({ type: v.literal('failed') }),
]);
export type ViewerMessage = v.InferOutput<typeof ViewerMessage>;

export type Position = Omit<Extract<ViewerMessage, { type: 'position' }>, 'type'>;
