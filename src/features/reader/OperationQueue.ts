import { createTaskQueue } from '../../../protocol/taskQueue';
import { hasViewerErrorCode } from '../../../protocol/viewer/ViewerError';
import type { Unsubscribe } from '../../core/emitter';
import type { ViewerClient } from '../../core/ViewerClient';

/** A page that kills the viewer each time must not be loaded in an endless loop. */
const MAX_ATTEMPT_COUNT = 2;

interface RecoveryCallbacks {
  /** Shows the current position in a viewer that has restarted. */
  restoreViewer: () => Promise<void>;
  onRecoveryFailure: () => void;
}

/** Runs operations in order. If the system kills the viewer, it restores it and repeats the last. */
export class OperationQueue {
  private readonly enqueueTask = createTaskQueue();
  private readonly unsubscribeFromRestarts: Unsubscribe;
  private hasViewerRestarted = false;
  private isClosed = false;

  constructor(
    viewer: ViewerClient,
    private readonly callbacks: RecoveryCallbacks,
  ) {
    this.unsubscribeFromRestarts = viewer.subscribeToRestarts(() => {
      this.hasViewerRestarted = true;
      void this.runOperation(() => Promise.resolve());
    });
  }

  runOperation(operation: () => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
        try {
          await this.attemptOperation(operation);
          return;
        } catch (error) {
          if (!hasViewerErrorCode(error, 'terminated')) throw error;
        }
      }
      this.hasViewerRestarted = false;
      this.callbacks.onRecoveryFailure();
    });
  }

  /** Skips the operations that have not started. */
  close(): void {
    this.isClosed = true;
    this.unsubscribeFromRestarts();
  }

  private async attemptOperation(operation: () => Promise<void>): Promise<void> {
    if (this.isClosed) return;
    if (this.hasViewerRestarted) {
      this.hasViewerRestarted = false;
      await this.callbacks.restoreViewer();
    }
    await operation();
  }
}

/** Turns any failure into `null`, except a killed viewer, which `OperationQueue` recovers from. */
export function rethrowTermination(error: unknown): null {
  if (hasViewerErrorCode(error, 'terminated')) throw error;
  return null;
}
