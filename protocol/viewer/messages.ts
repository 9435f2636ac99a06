import * as z from 'zod';
import { commandSchemas, type CommandName } from './commands';
import { pageIndexSchema } from './documents';
import { inkEventSchemas } from './inkMessages';
import { VIEWER_ERROR_CODES } from './ViewerError';
import { directionSchema, fontSizePctSchema, viewOffsetSchema } from './views';

export const viewerRequestSchema = z.object({
  requestId: z.int(),
  name: z.enum(Object.keys(commandSchemas) as CommandName[]),
  params: z.unknown(),
});
export type ViewerRequest = z.infer<typeof viewerRequestSchema>;

/** User input on a page. The reading session decides what it does. */
export const pageInputSchema = z.discriminatedUnion('type', [
  /** A tap on either side of the page, or a swipe. */
  z.object({ type: z.literal('turnRequested'), direction: directionSchema }),
  z.object({ type: z.literal('centerTapped') }),
  /** `key` is a `KeyboardEvent.key`. Auto-repeat is not reported. */
  z.object({ type: z.literal('keyPressed'), key: z.string().max(32) }),
]);
export type PageInput = z.infer<typeof pageInputSchema>;

const viewerEventSchema = z.discriminatedUnion('type', [
  ...pageInputSchema.options,
  /** The offset changed without a command: by scrolling, a link or a resize. */
  z.object({ type: z.literal('offsetChanged'), offset: viewOffsetSchema }),
  z.object({ type: z.literal('splitMoved'), pageIndex: pageIndexSchema, splitY: z.number() }),
  z.object({ type: z.literal('externalLinkPressed'), url: z.string().regex(/^https?:\/\//i) }),
  /** A zoom gesture on reflowed text. */
  z.object({ type: z.literal('fontSizeRequested'), fontSizePct: fontSizePctSchema }),
  ...inkEventSchemas,
]);
export type ViewerEvent = z.infer<typeof viewerEventSchema>;

const serializedErrorSchema = z.object({ code: z.enum(VIEWER_ERROR_CODES), message: z.string() });

export const viewerMessageSchema = z.discriminatedUnion('type', [
  /** The handshake: the page has loaded and accepts requests. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('result'), requestId: z.int(), result: z.unknown() }),
  z.object({ type: z.literal('error'), requestId: z.int(), error: serializedErrorSchema }),
  z.object({ type: z.literal('event'), event: viewerEventSchema }),
]);
export type ViewerMessage = z.infer<typeof viewerMessageSchema>;
