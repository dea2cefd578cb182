import * as v from 'valibot';
import type { Box, Point } from './layout';
import { PACKS } from './packs';

/** The most that one message carries: a phone's bridge stalls on more. */
export const PART_BYTES = 768 * 1024;

/** At 1 a page fits the width of the screen. */
export const MIN_ZOOM = 1;

export interface Appearance {
  background: string;
  scheme: 'light' | 'dark';
  language: string;
  title: string;
  /** `page` and `link` are for screen readers. */
  words: { page: string; link: string; pageFailed: string };
}

/** A labelled box over a page. */
export interface PageBox {
  id: string;
  page: number;
  /** In shares of the page's width and height, as the file displays it. */
  area: Box;
  title: string;
  caption: string;
  color: string;
  /** It stays as it is while the others are edited. */
  isFixed?: boolean;
}

export interface Boxes {
  items: PageBox[];
  /** Without it they can only be seen. */
  editing?: { selectedId: string | null; minSide: number };
}

export type Grip = 'move' | 'resize';

export type BoxMessage =
  | { type: 'boxes'; boxes: Boxes }
  | { type: 'reveal-box'; id: string }
  /** Asks for a free place on what shows of the current page. `box-added` answers. */
  | { type: 'add-box'; shape?: 'line' }
  /** In pixels on screen. */
  | { type: 'move-box'; id: string; by: Point }
  | { type: 'scale-box'; id: string; by: 1 | -1 };

export type AppMessage =
  | BoxMessage
  | { type: 'appearance'; appearance: Appearance }
  | { type: 'open'; size: number; page: number }
  /** In place of `open`: asks for the packs of every page, and shows none. */
  | { type: 'survey'; size: number }
  /** Answers `read`: in base64 where the bridge carries only text, and null without the pack. */
  | { type: 'part'; id: number; bytes: Uint8Array | string | null }
  | { type: 'go-to'; page: number }
  | { type: 'zoom'; direction: 'in' | 'out' }
  /** A quarter turn of the current page, clockwise. */
  | { type: 'turn' }
  /** An empty query ends the search. */
  | { type: 'find'; query: string }
  | { type: 'step-match'; by: 1 | -1 };

const Whole = v.pipe(v.number(), v.integer(), v.minValue(0));

const Share = v.pipe(v.number(), v.finite());
const Area = v.object({ x: Share, y: Share, width: Share, height: Share });

const BoxEvent = v.variant('type', [
  v.object({ type: v.literal('box-added'), page: Whole, area: Area }),
  v.object({ type: v.literal('box-changed'), id: v.string(), area: Area }),
  v.object({ type: v.literal('box-removed'), id: v.string() }),
  v.object({ type: v.literal('box-selected'), id: v.nullable(v.string()) }),
]);
export type BoxEvent = v.InferOutput<typeof BoxEvent>;

/** The page draws a stranger's file, so the app checks whatever it says. */
export const ViewerMessage = v.variant('type', [
  v.object({ type: v.literal('ready') }),
  /** Asks for bytes of a pack, or else of the document. */
  v.object({
    type: v.literal('read'),
    id: Whole,
    pack: v.optional(v.picklist(PACKS)),
    offset: Whole,
    length: v.pipe(Whole, v.maxValue(PART_BYTES)),
  }),
  /** Sent once the first page is drawn, and then on every change. */
  v.object({
    type: v.literal('position'),
    page: Whole,
    pageCount: Whole,
    zoom: v.number(),
    canZoomIn: v.boolean(),
  }),
  /** Sent as a search goes on. `current` counts from 1, and is 0 while there is no match. */
  v.object({
    type: v.literal('found'),
    query: v.string(),
    current: Whole,
    total: Whole,
    pagesWithoutText: Whole,
    isComplete: v.boolean(),
  }),
  /** A link that leads out of the document was tapped. The address is empty if it leads nowhere. */
  v.object({ type: v.literal('link'), address: v.string() }),
  /** Something in the document could not be drawn. With the pack that it `lacks`, it may be. */
  v.object({ type: v.literal('incomplete'), lacks: v.optional(v.picklist(PACKS)) }),
  v.object({ type: v.literal('failed') }),
  /** Files are being dragged over the pages. */
  v.object({ type: v.literal('files-over') }),
  /** The key was struck while the pages had the focus. */
  v.object({ type: v.literal('escape') }),
  BoxEvent,
]);
export type ViewerMessage = v.InferOutput<typeof ViewerMessage>;

/** What the page says after `survey`. It fails a document that is too long to go through. */
export const SurveyMessage = v.variant('type', [
  ViewerMessage,
  v.object({ type: v.literal('surveyed') }),
]);
export type SurveyMessage = v.InferOutput<typeof SurveyMessage>;

export type Position = Omit<Extract<ViewerMessage, { type: 'position' }>, 'type'>;
export type Findings = Omit<Extract<ViewerMessage, { type: 'found' }>, 'type'>;
