import { createTaskQueue } from '../../../../../protocol/taskQueue';
import type { FaceLandmarks } from '../../../common/face/landmarkMapping';
import { CropTracker } from './CropTracker';
import { FaceFollower } from './FaceFollower';
import { FaceModel } from './FaceModel';
import { FrameDecoder, type Picture } from './FrameDecoder';
import { loadFaceMesh } from './loadFaceMesh';
import { locateFace, type DetectedFace } from './locateFace';
import type { LandmarkReply, LandmarkRequest, WorkerMessage } from './messages';
import { RegionReader } from './RegionReader';

type FindLandmarks = (request: LandmarkRequest) => Promise<FaceLandmarks | null>;

const SCAN_SIZE_PX = 384;

/** A model instance remembers where its faces were, so each kind of input needs its own. */
async function loadModels() {
  const FaceMesh = loadFaceMesh();
  return {
    plain: await FaceModel.load(new FaceMesh(), { refineLandmarks: true }),
    mirrored: await FaceModel.load(new FaceMesh(), { refineLandmarks: true, selfieMode: true }),
    scanning: await FaceModel.load(new FaceMesh(), { maxNumFaces: 4 }),
  };
}

const modelsPromise = loadModels();
const enqueueTask = createTaskQueue();
let findLandmarks: FindLandmarks | null = null;

/** The returned function holds all pixels and positions that are kept of one camera stream. */
async function startStream(): Promise<FindLandmarks> {
  const models = await modelsPromise;
  const decoder = new FrameDecoder();
  const cropTracker = new CropTracker(models);
  const scanReader = new RegionReader(SCAN_SIZE_PX);
  const follower = new FaceFollower<Picture, DetectedFace>(
    (picture, region) => cropTracker.trackFace(picture, region),
    async (picture, region) => {
      const faces = await models.scanning.findFaces(await scanReader.readRegion(picture, region));
      return faces.map((points) => locateFace(points, region, picture));
    },
  );
  return async ({ frame, timestamp, isIdle }) => {
    if (isIdle) for (const model of Object.values(models)) model.releaseMemory();
    const face = await follower.findFace(await decoder.decodeFrame(frame), timestamp);
    return face?.landmarks ?? null;
  };
}

async function answerRequest(request: LandmarkRequest): Promise<LandmarkReply> {
  const { requestId, frame } = request;
  try {
    findLandmarks ??= await startStream();
    return { requestId, landmarks: await findLandmarks(request) };
  } catch (error) {
    return { requestId, error: String(error) };
  } finally {
    frame.close();
  }
}

addEventListener('message', ({ data }: MessageEvent<WorkerMessage>) => {
  void enqueueTask(async () => {
    if (data.type === 'endStream') findLandmarks = null;
    else postMessage(await answerRequest(data));
  });
});
