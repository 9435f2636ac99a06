import * as z from 'zod';
import {
  documentSummarySchema,
  openRequestSchema,
  outlineEntrySchema,
  pageImageRequestSchema,
  pageImageSchema,
  pageIndexSchema,
} from './documents';
import { inkCommandSchemas } from './inkMessages';
import { turnStepSchema, viewEntrySchema, viewOffsetSchema, viewSchema } from './views';

const documentIdSchema = z.object({ documentId: z.string() });

const turnResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('movedWithinView'), offset: viewOffsetSchema }),
  z.object({ outcome: z.literal('showedAdjacentView'), offset: viewOffsetSchema }),
  z.object({ outcome: z.literal('atEdge') }),
]);
export type TurnResult = z.infer<typeof turnResultSchema>;

/** The parameters and result of each command that the app sends to the viewer. */
export const commandSchemas = {
  openDocument: { params: openRequestSchema, result: documentSummarySchema },
  closeDocument: { params: documentIdSchema, result: z.null() },
  getOutline: { params: documentIdSchema, result: z.array(outlineEntrySchema) },
  /** Renders a PDF page without ink. For an EPUB it returns the cover, or `null` without one. */
  renderPageImage: { params: pageImageRequestSchema, result: pageImageSchema.nullable() },

  showView: {
    params: z.object({ view: viewSchema, entry: viewEntrySchema }),
    result: viewOffsetSchema,
  },
  /**
   * Moves within the current view and, at its edge, shows `adjacentView`. One command does both so
   * that a turn crosses the bridge once.
   */
  turnView: {
    params: turnStepSchema.extend({ adjacentView: viewSchema.nullable() }),
    result: turnResultSchema,
  },
  /** Replaces the list of views to render ahead, most urgent first. */
  prepareViews: { params: z.object({ views: z.array(viewSchema) }), result: z.null() },
  hideView: { params: z.object({}), result: z.null() },
  /** Returns the subset of text anchors that are on the screen. */
  filterVisibleAnchors: {
    params: z.object({ anchors: z.array(z.string()) }),
    result: z.array(z.string()),
  },
  /** Briefly marks a point, given in fractions of the page's size, if the page is on the screen. */
  flashLandingMark: {
    params: z.object({
      pageIndex: pageIndexSchema,
      point: z.object({ x: z.number(), y: z.number() }),
    }),
    result: z.null(),
  },
  /** While locked, the viewer reports turns but ignores zooming, links and other controls. */
  setLocked: { params: z.object({ isLocked: z.boolean() }), result: z.null() },
  ...inkCommandSchemas,
};

export type CommandName = keyof typeof commandSchemas;
export type CommandParams<Name extends CommandName> = z.infer<
  (typeof commandSchemas)[Name]['params']
>;
export type CommandResult<Name extends CommandName> = z.infer<
  (typeof commandSchemas)[Name]['result']
>;

export type CommandHandlers<Names extends CommandName = CommandName> = {
  [Name in Names]: (
    params: CommandParams<Name>,
  ) => CommandResult<Name> | Promise<CommandResult<Name>>;
};
