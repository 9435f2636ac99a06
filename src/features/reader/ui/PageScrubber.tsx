import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { createPagePosition } from '../../../storage/schemas/readingPosition';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Slider } from '../../../ui/Slider';
import { Column, Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import type { PageRange } from '../playingOrder';
import type { ReadingSession } from '../ReadingSession';

interface PageScrubberProps {
  session: ReadingSession;
  range: PageRange;
  pageIndex: number;
}

export function PageScrubber({ session, range, pageIndex }: PageScrubberProps) {
  const dialogs = useDialogs();
  const [draggedPageNumber, setDraggedPageNumber] = useState<number | null>(null);
  const pageNumber = draggedPageNumber ?? pageIndex + 1;
  const [firstPageNumber, lastPageNumber] = [range.startPage + 1, range.endPage + 1];

  async function goToPageNumber(targetPageNumber: number): Promise<void> {
    await session.goToPosition(createPagePosition(targetPageNumber - 1));
    setDraggedPageNumber((current) => (current === targetPageNumber ? null : current));
  }

  function askForPageNumber(): void {
    const error = `Enter a page from ${firstPageNumber} to ${lastPageNumber}.`;
    void dialogs.askForText({
      title: 'Go to page',
      label: 'Page number',
      submitLabel: 'Go',
      schema: z.coerce
        .number(error)
        .int(error)
        .min(firstPageNumber, error)
        .max(lastPageNumber, error),
      inputProps: { inputMode: 'numeric', placeholder: `${firstPageNumber}–${lastPageNumber}` },
      onSubmit: goToPageNumber,
    });
  }

  return (
    <Row gap="sm" style={styles.scrubber}>
      <Column fill>
        <Slider
          label="Page"
          value={pageNumber}
          valueText={String(pageNumber)}
          min={firstPageNumber}
          max={lastPageNumber}
          onChange={setDraggedPageNumber}
          onCommit={(value) => void goToPageNumber(value)}
        />
      </Column>
      <Button
        aria-label="Go to page"
        label={`${pageNumber} / ${lastPageNumber}`}
        variant="plain"
        onPress={askForPageNumber}
        style={styles.pageButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingLeft: SPACING.md },
  // A fixed minimum keeps the slider from changing length as the number grows.
  pageButton: { minWidth: 96, paddingHorizontal: SPACING.xs },
});
