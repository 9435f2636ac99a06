import type { FaceLandmarks } from '../../../common/face/landmarkMapping';

export interface LandmarkRequest {
  requestId: number;
  /** Frames with a new ID come from another session, in which the face is searched afresh. */
  streamId: number;
  timestamp: number;
  /** Transferred to the worker, which closes it. */
  frame: ImageBitmap;
}

export type LandmarkReply = { requestId: number } & (
  { landmarks: FaceLandmarks | null } | { error: string }
);
