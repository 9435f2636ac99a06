import type { CameraFailure } from '../../../ports/FaceTracker';
import type { CameraFrame } from './worker/FrameDecoder';

/** At 1280 px, a face two metres from a laptop's camera is still about 80 px wide. */
const VIDEO_CONSTRAINTS: MediaTrackConstraints = {
  facingMode: 'user',
  width: { ideal: 1280 },
  height: { ideal: 720 },
  frameRate: { ideal: 30 },
};

const FAILURES_BY_ERROR_NAME: Record<string, CameraFailure> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  NotReadableError: 'busy',
  // Firefox's name for a camera that another program holds.
  AbortError: 'busy',
};

export function getCameraFailure(error: unknown): CameraFailure {
  const name = error instanceof DOMException ? error.name : '';
  return FAILURES_BY_ERROR_NAME[name] ?? 'failed';
}

/** Plays the front camera in a detached video element until `signal` aborts. */
export async function openCamera(
  signal: AbortSignal,
  onFailure: (failure: CameraFailure) => void,
): Promise<HTMLVideoElement> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
  for (const track of stream.getTracks()) {
    if (signal.aborted) track.stop();
    signal.addEventListener('abort', () => track.stop());
    track.addEventListener('ended', () => onFailure('missing'), { signal });
  }
  signal.throwIfAborted();

  const video = document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.srcObject = stream;
  // This listener also keeps the detached element from being garbage-collected.
  signal.addEventListener('abort', () => (video.srcObject = null));
  await video.play();
  return video;
}

/** Calls `onFrame` with the capture time of each frame until `signal` aborts. */
export function watchVideoFrames(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onFrame: (timestamp: number) => void,
): void {
  video.requestVideoFrameCallback((now, { captureTime }) => {
    if (signal.aborted) return;
    watchVideoFrames(video, signal, onFrame);
    onFrame(captureTime ?? now);
  });
}

/** `copyTo` ignores the orientation. Safari does not convert, and Chromium garbles RGBX sources. */
function canCopyAsRgba(frame: VideoFrame & { rotation?: number; flip?: boolean }): boolean {
  const { format, rotation, flip, visibleRect } = frame;
  const isYuv = format === 'I420' || format === 'NV12';
  if (!isYuv || visibleRect === null || rotation !== 0 || flip) return false;
  return frame.allocationSize({ format: 'RGBA' }) === visibleRect.width * visibleRect.height * 4;
}

/**
 * Returns the current frame, as a VideoFrame if the worker can read one. Without a GPU, Chromium
 * converts a video to a bitmap on the main thread, and caches a copy of its last 1,000 frames.
 */
export async function captureFrame(video: HTMLVideoElement): Promise<CameraFrame> {
  const reportsRotation = 'VideoFrame' in window && 'rotation' in VideoFrame.prototype;
  const frame = reportsRotation ? new VideoFrame(video) : null;
  if (frame && canCopyAsRgba(frame)) return frame;
  frame?.close();
  return createImageBitmap(video);
}
