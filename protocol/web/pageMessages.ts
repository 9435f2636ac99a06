import { z } from 'zod';
import { pageInputSchema } from '../viewer/messages';
import type { TurnStep } from '../viewer/views';
import { httpUrlSchema, type FetchedPage } from './pageFetcher';

/** In CSS pixels of the original page, also while the Reading view is shown. */
export type ScrollTarget = number | 'end';

export type ReadingColors = Record<
  'background' | 'surface' | 'text' | 'textMuted' | 'divider' | 'accent',
  string
>;

export interface PageOptions {
  isReadingView: boolean;
  /** While locked, links and zooming do nothing. */
  isLocked: boolean;
  colors: ReadingColors;
}

/** From the app to the code that controls a webpage. */
export type PageCommand =
  /** A `scrollTarget` of `null` keeps the position. */
  | { type: 'configure'; options: PageOptions; scrollTarget: ScrollTarget | null }
  | { type: 'turn'; requestId: number; step: TurnStep };

const MAX_SCROLL_Y = 1e8;

/** Everything that the app accepts from a webpage. A live site's scripts can forge any of it. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), title: z.string() }),
  /** `isReadingView` is `false` also if the page has no article. */
  z.object({ type: z.literal('configured'), isReadingView: z.boolean() }),
  z.object({ type: z.literal('turned'), requestId: z.int(), didMove: z.boolean() }),
  z.object({ type: z.literal('scrolled'), scrollY: z.number().min(0).max(MAX_SCROLL_Y) }),
  z.object({ type: z.literal('input'), input: pageInputSchema }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** In a browser the app also hands the page to its frame, and follows links itself. */
export type FrameCommand =
  | PageCommand
  /** A `scrollY` of `null` goes to the fragment of `url`. */
  | { type: 'showPage'; page: FetchedPage; url: string; scrollY: number | null }
  | { type: 'moveWithinPage'; url: string; scrollY: number | null }
  | { type: 'focus' };

export const frameMessageSchema = z.discriminatedUnion('type', [
  ...pageMessageSchema.options,
  z.object({ type: z.literal('linkPressed'), url: httpUrlSchema }),
  z.object({ type: z.literal('pageEmpty') }),
]);
export type FrameMessage = z.infer<typeof frameMessageSchema>;
