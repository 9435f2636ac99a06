import type { FaceLandmarks } from '../../../common/face/landmarkMapping';
import type { CameraFrame } from './FrameDecoder';

export interface LandmarkRequest {
  type: 'findLandmarks';
  requestId: number;
  timestamp: number;
  /** No gesture is under way, so a short delay does no harm. */
  isIdle: boolean;
  /** Transferred to the worker, which closes it. */
  frame: CameraFrame;
}

export type WorkerMessage = LandmarkRequest | { type: 'endStream' };

export type LandmarkReply = { requestId: number } & (
  { landmarks: FaceLandmarks | null } | { error: string }
);
