import { PendingRequests } from '../../../../protocol/pendingRequests';
import type { FaceLandmarks } from '../../common/face/landmarkMapping';
import type { LandmarkReply, LandmarkRequest } from './worker/messages';

/** Takes ownership of `frame`. */
export type FindLandmarks = (
  frame: ImageBitmap,
  timestamp: number,
) => Promise<FaceLandmarks | null>;

const WORKER_URL = '/face/worker.js';

/** Runs the face model off the main thread. It loads with the first frame, and then stays loaded. */
export class LandmarkWorker {
  private readonly requests = new PendingRequests();
  private worker: Worker | null = null;
  private nextStreamId = 1;

  /** Returns a function that follows one face through consecutive frames. */
  openStream(): FindLandmarks {
    const streamId = this.nextStreamId++;
    return (frame, timestamp) =>
      this.requests.addRequest((requestId) => {
        const request: LandmarkRequest = { requestId, streamId, timestamp, frame };
        this.worker ??= this.startWorker();
        this.worker.postMessage(request, [frame]);
      }) as Promise<FaceLandmarks | null>;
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
