import { createTaskQueue } from '../../../../../protocol/taskQueue';
import { createFaceDetector, type DetectedFace } from './faceDetector';
import { FaceFollower } from './FaceFollower';
import { loadFaceMesh } from './loadFaceMesh';
import type { LandmarkReply, LandmarkRequest, WorkerMessage } from './messages';
import { RecentFrames, type Exposure } from './RecentFrames';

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
const recentFrames = new RecentFrames();
let follower: FaceFollower<Exposure, DetectedFace> | null = null;

async function answerRequest({
  requestId,
  timestamp,
  frame,
}: LandmarkRequest): Promise<LandmarkReply> {
  try {
    const { trackFace, scanRegion } = await detectors;
    follower ??= new FaceFollower(trackFace, scanRegion);
    const face = await follower.findFace(recentFrames.addFrame(frame, timestamp), timestamp);
    return { requestId, landmarks: face?.landmarks ?? null };
  } catch (error) {
    return { requestId, error: String(error) };
  }
}

function endStream(): void {
  follower = null;
  recentFrames.closeFrames();
}

addEventListener('message', ({ data }: MessageEvent<WorkerMessage>) => {
  void enqueueTask(async () => {
    if (data.type === 'endStream') endStream();
    else postMessage(await answerRequest(data));
  });
});
