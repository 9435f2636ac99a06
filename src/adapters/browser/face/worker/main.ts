import { createTaskQueue } from '../../../../../protocol/taskQueue';
import { createFaceDetector, type DetectedFace } from './faceDetector';
import { FaceFollower } from './FaceFollower';
import { loadFaceMesh } from './loadFaceMesh';
import type { LandmarkReply, LandmarkRequest } from './messages';

/** Each model instance remembers where its faces were, so tracking and scanning cannot share one. */
async function loadDetectors() {
  const FaceMesh = loadFaceMesh();
  return {
    trackFace: await createFaceDetector(new FaceMesh(), { inputSize: 256, refineLandmarks: true }),
    scanRegion: await createFaceDetector(new FaceMesh(), { inputSize: 384, maxNumFaces: 4 }),
  };
}

const detectors = loadDetectors();
const enqueueTask = createTaskQueue();
let stream: { id: number; follower: FaceFollower<ImageBitmap, DetectedFace> } | undefined;

async function answerRequest(request: LandmarkRequest): Promise<LandmarkReply> {
  const { requestId, streamId, timestamp, frame } = request;
  try {
    const { trackFace, scanRegion } = await detectors;
    if (stream?.id !== streamId) {
      stream = { id: streamId, follower: new FaceFollower(trackFace, scanRegion) };
    }
    const face = await stream.follower.findFace(frame, timestamp);
    return { requestId, landmarks: face?.landmarks ?? null };
  } catch (error) {
    return { requestId, error: String(error) };
  } finally {
    frame.close();
  }
}

addEventListener('message', ({ data }: MessageEvent<LandmarkRequest>) => {
  void enqueueTask(async () => postMessage(await answerRequest(data)));
});
