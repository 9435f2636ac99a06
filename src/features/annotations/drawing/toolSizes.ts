import type { AnnotationFields } from '../../../storage/schemas/annotation';
import type { Tool, ToolSettings, ToolSize } from '../../../storage/schemas/annotationTools';

/** Stroke widths and font sizes, in fractions of the page's width. A medium pen is 0.6 mm on A4. */
const SIZE_FRACTIONS: Record<Tool, Record<ToolSize, number>> = {
  pen: { small: 0.0016, medium: 0.003, large: 0.006 },
  highlighter: { small: 0.012, medium: 0.022, large: 0.036 },
  note: { small: 0.018, medium: 0.024, large: 0.034 },
  stamp: { small: 0.036, medium: 0.052, large: 0.075 },
  eraser: { small: 0.012, medium: 0.03, large: 0.07 },
};
/** On a narrower EPUB screen the text is no smaller, so the tools keep the size they have here. */
const MIN_TEXT_PAGE_WIDTH_PX = 800;

export function getToolSize(
  { tool, styles }: ToolSettings,
  { textPage }: AnnotationFields,
): number {
  const isReflowed = textPage?.layout.isFixedLayout === false;
  const scale = isReflowed ? Math.max(1, MIN_TEXT_PAGE_WIDTH_PX / textPage.layout.width) : 1;
  return SIZE_FRACTIONS[tool][styles[tool].size] * scale;
}
