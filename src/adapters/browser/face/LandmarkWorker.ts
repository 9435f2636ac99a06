import { PendingRequests } from '../../../../protocol/pendingRequests';
import type { FaceLandmarks } from '../../common/face/landmarkMapping';
import type { CameraFrame } from './worker/FrameDecoder';
import type { LandmarkReply, WorkerMessage } from './worker/messages';

const WORKER_URL = '/face/worker.js';

/** Runs the face model off the main thread. It loads with the first frame, and then stays loaded. */
export class LandmarkWorker {
  private readonly requests = new PendingRequests();
  private worker: Worker | null = null;

  /** Follows one face through consecutive frames. Takes ownership of `frame`. */
  findLandmarks(
    frame: CameraFrame,
    timestamp: number,
    { isIdle } = { isIdle: false },
  ): Promise<FaceLandmarks | null> {
    return this.requests.addRequest((requestId) => {
      const message: WorkerMessage = { type: 'findLandmarks', requestId, timestamp, isIdle, frame };
      this.worker ??= this.startWorker();
      this.worker.postMessage(message, [frame]);
    }) as Promise<FaceLandmarks | null>;
  }

  /** Makes the worker forget the face and release its last frames. */
  endStream(): void {
    this.worker?.postMessage({ type: 'endStream' } satisfies WorkerMessage);
  }

  private startWorker(): Worker {
    const worker = new Worker(WORKER_URL);
    worker.addEventListener('message', ({ data }: MessageEvent<LandmarkReply>) => {
      if ('error' in data) this.discardWorker(data.error);
      else this.requests.resolveRequest(data.requestId, data.landmarks);
    });
    worker.addEventListener('error', ({ message }) => this.discardWorker(message));
    return worker;
  }

  /** The model does not recover from an error, so the next frame starts a new worker. */
  private discardWorker(reason: string): void {
    this.worker?.terminate();
    this.worker = null;
    this.requests.rejectAllRequests(new Error(`${WORKER_URL} failed: ${reason}`));
  }
}
