import fc from 'fast-check';
import { computeTextLayout, type TextLayout } from './textLayout';

function getColumnCount({ frameRect, columnSize, columnGapPx }: TextLayout): number {
  return frameRect.width / (columnSize.width + columnGapPx);
}

test.each([
  [390, 844, 100, 'paginated', 1],
  [1024, 1366, 100, 'paginated', 1],
  [1180, 820, 100, 'paginated', 2],
  [1180, 820, 200, 'paginated', 1],
  [1180, 820, 100, 'scrolled', 1],
] as const)(
  '%ix%i at %i %% in %s flow has %i column(s)',
  (width, height, fontSizePct, flow, expectedCount) => {
    expect(getColumnCount(computeTextLayout({ width, height }, { fontSizePct, flow }, false))).toBe(
      expectedCount,
    );
  },
);

test('vertical text is paginated in scrolled flow too', () => {
  const layout = computeTextLayout(
    { width: 390, height: 844 },
    { fontSizePct: 100, flow: 'scrolled' },
    true,
  );

  expect(layout.isScrolled).toBe(false);
});

test('the frame lies on the screen, at whole pixels', () => {
  const length = fc.integer({ min: 200, max: 4000 });
  fc.assert(
    fc.property(
      length,
      length,
      fc.integer({ min: 70, max: 250 }),
      fc.boolean(),
      (width, height, fontSizePct, isVertical) => {
        const { frameRect } = computeTextLayout(
          { width, height },
          { fontSizePct, flow: 'paginated' },
          isVertical,
        );

        expect(
          Object.values(frameRect).every((value) => Number.isInteger(value) && value >= 0),
        ).toBe(true);
        expect(frameRect.x + frameRect.width).toBeLessThanOrEqual(width);
        expect(frameRect.y + frameRect.height).toBeLessThanOrEqual(height);
      },
    ),
  );
});
