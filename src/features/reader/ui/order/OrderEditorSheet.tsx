import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlayingStep } from '../../../../storage/schemas/displaySettings';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { useDialogs } from '../../../../ui/dialogs/DialogController';
import { Sheet } from '../../../../ui/dialogs/Sheet';
import { Icon } from '../../../../ui/Icon';
import { IconButton } from '../../../../ui/IconButton';
import { SectionHeader } from '../../../../ui/SectionHeader';
import { Column, Row } from '../../../../ui/Stack';
import { RADIUS, SPACING, useColors } from '../../../../ui/theme';
import {
  createPrintedOrder,
  createStep,
  formatOrder,
  isJumpTarget,
  type PlayingOrder,
} from '../../playingOrder';
import type { ReadingItem } from '../../readingItem';
import { THUMBNAIL_SIZE_PX } from '../pages/PageThumbnail';
import { usePageImageLoader } from '../pages/usePageImages';
import { LandingMarkSheet } from './LandingMarkSheet';
import { PageStrip } from './PageStrip';

interface OrderEditorSheetProps {
  item: ReadingItem;
  initialOrder: PlayingOrder;
  onSave: (order: PlayingOrder) => void;
  onRecord: () => void;
  /** Receives the unsaved order. */
  onClose: (order: PlayingOrder) => void;
}

function describeOrder(order: PlayingOrder): string {
  if (order.length === 0) return 'Forward plays the pages in printed order.';
  if (order.length === 1) return 'Add the pages in the order that you play them.';
  return `Forward plays ${formatOrder(order)}`;
}

export function OrderEditorSheet({
  item,
  initialOrder,
  onSave,
  onRecord,
  onClose,
}: OrderEditorSheetProps) {
  const dialogs = useDialogs();
  const colors = useColors();
  const loadImage = usePageImageLoader(item.documentId, THUMBNAIL_SIZE_PX);
  const pages = useMemo(() => createPrintedOrder(item), [item]);
  const [{ order, selectedIndex }, setDraft] = useState({
    order: initialOrder,
    selectedIndex: initialOrder.length - 1,
  });
  const selectedStep = order[selectedIndex];
  const otherSteps = order.filter((_, stepIndex) => stepIndex !== selectedIndex);

  function insertStep(steps: PlayingOrder, stepIndex: number, step: PlayingStep): void {
    setDraft({
      order: [...steps.slice(0, stepIndex), step, ...steps.slice(stepIndex)],
      selectedIndex: stepIndex,
    });
  }

  async function editLandingMark(step: PlayingStep): Promise<void> {
    const changedStep = await dialogs.showDialog<PlayingStep>({
      label: 'Landing mark',
      render: (close) => (
        <LandingMarkSheet documentId={item.documentId} step={step} onClose={close} />
      ),
    });
    if (changedStep) insertStep(otherSteps, selectedIndex, changedStep);
  }

  function renderJumpBadge(stepIndex: number) {
    const hasMark = Boolean(order[stepIndex]?.landingMark);
    if (!hasMark && !isJumpTarget(order, stepIndex)) return null;
    return (
      <View style={[styles.badge, { backgroundColor: colors.accent }]}>
        <Icon icon={hasMark ? Crosshair : Repeat} size={16} color="onAccent" />
      </View>
    );
  }

  const footer = (
    <>
      <Button label="Record by paging" icon={CircleDot} onPress={onRecord} />
      <Button label="Save" variant="primary" onPress={() => onSave(order)} />
    </>
  );
  return (
    <Sheet title="Repeats and jumps" maxWidth={760} onClose={() => onClose(order)} footer={footer}>
      <Column gap="sm">
        <Row gap="sm">
          <Column fill>
            <AppText>{describeOrder(order)}</AppText>
          </Column>
          <Button
            label="Clear"
            variant="plain"
            disabled={order.length === 0}
            onPress={() => setDraft({ order: [], selectedIndex: -1 })}
          />
        </Row>
        <PageStrip
          steps={order}
          loadImage={loadImage}
          focusedIndex={selectedIndex}
          highlightsFocus
          getLabel={(pageNumber, stepIndex) => `Step ${stepIndex + 1}: page ${pageNumber}`}
          renderBadge={renderJumpBadge}
          onPress={(_, stepIndex) => setDraft({ order, selectedIndex: stepIndex })}
        />
        {selectedStep && (
          <Row wrap>
            <IconButton
              icon={ArrowLeft}
              label="Move earlier"
              disabled={selectedIndex === 0}
              onPress={() => insertStep(otherSteps, selectedIndex - 1, selectedStep)}
            />
            <IconButton
              icon={ArrowRight}
              label="Move later"
              disabled={selectedIndex === order.length - 1}
              onPress={() => insertStep(otherSteps, selectedIndex + 1, selectedStep)}
            />
            <IconButton
              icon={Trash}
              label="Remove step"
              onPress={() =>
                setDraft({
                  order: otherSteps,
                  selectedIndex: Math.min(selectedIndex, otherSteps.length - 1),
                })
              }
            />
            <Button
              label="Landing mark"
              icon={Crosshair}
              variant="plain"
              style={styles.markButton}
              onPress={() => void editLandingMark(selectedStep)}
            />
          </Row>
        )}
      </Column>
      <Column>
        <SectionHeader title="Tap a page to add it" />
        <PageStrip
          steps={pages}
          loadImage={loadImage}
          focusedIndex={(initialOrder[0]?.pageIndex ?? 0) - item.startPage}
          getLabel={(pageNumber) => `Add page ${pageNumber}`}
          onPress={(pageIndex) => insertStep(order, selectedIndex + 1, createStep(pageIndex))}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  markButton: { gap: SPACING.xs, paddingHorizontal: 2 },
  badge: {
    position: 'absolute',
    padding: SPACING.xs,
    borderTopLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.md,
  },
});
