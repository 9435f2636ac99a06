import { useRuntime } from '../../../../runtime/RuntimeContext';
import { DISPLAY_SETTINGS } from '../../../../storage/schemas/displaySettings';
import { createPagePosition } from '../../../../storage/schemas/readingPosition';
import { getSettings, updateSettings } from '../../../../storage/settings';
import { useDialogs } from '../../../../ui/dialogs/DialogController';
import {
  createStep,
  findOrderAtPage,
  findOverlappingOrders,
  formatOrder,
  insertOrder,
  type PlayingOrder,
} from '../../playingOrder';
import type { ReadingSession } from '../../ReadingSession';
import { getPageIndex } from '../../readingState';
import { OrderEditorSheet } from './OrderEditorSheet';

/**
 * Returns a function that opens the editor: on a newly recorded order, or else on the order of the
 * piece at the current page.
 */
export function useOrderEditor(session: ReadingSession, startRecording: () => void) {
  const { database } = useRuntime();
  const dialogs = useDialogs();

  return function editOrder(recordedOrder?: PlayingOrder): void {
    const state = session.state.getState();
    const { item } = state;
    const pageIndex = recordedOrder?.[0]?.pageIndex ?? getPageIndex(state) ?? item.startPage;
    const { playingOrders } = getSettings(database, DISPLAY_SETTINGS, item.documentId);
    const savedOrder = findOrderAtPage(playingOrders, pageIndex);
    const otherOrders = playingOrders.filter((order) => order !== savedOrder);
    const initialOrder = recordedOrder ?? savedOrder ?? [createStep(pageIndex)];
    const goToStart = (order: PlayingOrder) =>
      session.goToPosition(createPagePosition(order[0]?.pageIndex ?? pageIndex));

    async function confirmReplacement(order: PlayingOrder): Promise<boolean> {
      const replacedOrders = findOverlappingOrders(otherOrders, order);
      if (replacedOrders.length === 0) return true;
      const message = `These pages already have a playing order: ${replacedOrders.map(formatOrder).join('; ')}.`;
      return dialogs.askForConfirmation({
        title: 'Replace the other order?',
        message,
        confirmLabel: 'Replace',
        isDestructive: true,
      });
    }

    async function saveOrder(order: PlayingOrder, close: () => void): Promise<void> {
      if (!(await confirmReplacement(order))) return;
      await updateSettings(
        database,
        DISPLAY_SETTINGS,
        { playingOrders: insertOrder(otherOrders, order) },
        item.documentId,
      );
      await goToStart(order);
      close();
    }

    async function confirmDiscard(order: PlayingOrder): Promise<boolean> {
      if (order === initialOrder && !recordedOrder) return true;
      return dialogs.askForConfirmation({
        title: 'Discard this order?',
        message: 'Your changes to the playing order will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
    }

    void dialogs.showDialog({
      label: 'Repeats and jumps',
      hasInput: true,
      render: (close) => (
        <OrderEditorSheet
          item={item}
          initialOrder={initialOrder}
          onSave={(order) =>
            dialogs.reportFailure('The playing order was not saved.', saveOrder(order, close))
          }
          onRecord={() => {
            close();
            void goToStart(initialOrder).then(startRecording);
          }}
          onClose={(order) =>
            void confirmDiscard(order).then((isConfirmed) => isConfirmed && close())
          }
        />
      ),
    });
  };
}
