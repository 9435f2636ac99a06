import { createTaskQueue } from '../../../../../protocol/taskQueue';
import { createFaceDetector, type DetectedFace } from './faceDetector';
import { FaceFollower } from './FaceFollower';
import { loadFaceMesh } from './loadFaceMesh';
import type { LandmarkReply, LandmarkRequest } from './messages';

/** A model instance remembers where its faces were, so each kind of input needs its own. */
async function loadDetectors() {
  const FaceMesh = loadFaceMesh();
  const createCropDetector = (isMirrored: boolean) =>
    createFaceDetector(new FaceMesh(), {
      modelOptions: { refineLandmarks: true },
      inputSize: 256,
      isMirrored,
      isFaceCrop: true,
    });
  const detectPlain = await createCropDetector(false);
  const detectMirrored = await createCropDetector(true);
  const scanRegion = await createFaceDetector(new FaceMesh(), {
    modelOptions: { maxNumFaces: 4 },
    inputSize: 384,
  });

  // The model reads the two sides of a face differently. With every second crop mirrored, that
  // bias cancels when consecutive readings are averaged.
  let cropCount = 0;
  const trackFace: typeof detectPlain = (frame, region) =>
    (cropCount++ % 2 === 0 ? detectPlain : detectMirrored)(frame, region);
  return { trackFace, scanRegion };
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
