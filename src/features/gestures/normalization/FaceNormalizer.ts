import type { Face, FaceFrame, FaceReading } from '../../../ports/FaceTracker';
import { createRestingFrame } from '../faceFrames';
import { MAX_FRAME_GAP_MS } from '../HoldDetector';
import { FACE_LOSS_TIMEOUT_MS } from '../trackerMachine';
import { getExpressionLevels } from './expressionLevels';
import { getEyeLevels } from './eyeLevels';
import { FaceActivity } from './FaceActivity';
import { getTurnDeg, type Observation } from './observation';
import { RestingFace } from './RestingFace';
import { smoothFace } from './smoothFace';

/** Facing the camera always counts, even for a pianist whose usual pose is towards the keys. */
const FRONTAL_ANGLE_DEG = 15;
/** Beyond this angle from the camera, the nose or the brows begin to hide an eye. */
const MAX_CAMERA_ANGLE_DEG = 35;
/** Beyond this angle from the usual pose, the user is not looking at the page. */
const MAX_TURN_DEG = 20;

interface TrackedFace {
  face: Face;
  /** The last two readings without a gap between them, newest first. */
  recentFaces: Face[];
  seenAt: number;
  restingFace: RestingFace;
  activity: FaceActivity;
}

function getLimitation(face: Face, observation: Observation): FaceFrame['limitation'] {
  if (face.isTooFar) return 'tooFar';
  const cameraAngleDeg = Math.max(Math.abs(face.yawDeg), Math.abs(face.pitchDeg));
  if (cameraAngleDeg <= FRONTAL_ANGLE_DEG) return undefined;
  const isTurnedAway =
    cameraAngleDeg > MAX_CAMERA_ANGLE_DEG || getTurnDeg(observation) > MAX_TURN_DEG;
  return isTurnedAway ? 'turnedAway' : undefined;
}

/** Between two frames a face neither moves by its own width nor changes its size by a third. */
function isSameFace(face: Face, previous: Face): boolean {
  const distance = Math.hypot(face.centerX - previous.centerX, face.centerY - previous.centerY);
  const sizeRatio = Math.max(face.width / previous.width, previous.width / face.width);
  return distance < previous.width && sizeRatio < 4 / 3;
}

/** Turns raw readings into frames that are relative to the tracked face at rest. */
export class FaceNormalizer {
  private tracked: TrackedFace | null = null;

  normalizeReading({ timestamp, face }: FaceReading): FaceFrame {
    const noFaceFrame = { ...createRestingFrame(timestamp), faceFound: false };
    if (!face) return noFaceFrame;
    if (this.tracked && !isSameFace(face, this.tracked.face)) {
      // Another face is ignored until the tracked one counts as lost, and is then learned afresh.
      if (timestamp - this.tracked.seenAt <= FACE_LOSS_TIMEOUT_MS) return noFaceFrame;
      this.tracked = null;
    }

    this.tracked ??= {
      face,
      recentFaces: [],
      seenAt: timestamp,
      restingFace: new RestingFace(face),
      activity: new FaceActivity(),
    };
    const { restingFace, activity, recentFaces, seenAt } = this.tracked;
    const previousFaces = timestamp - seenAt <= MAX_FRAME_GAP_MS ? recentFaces : [];
    this.tracked = {
      ...this.tracked,
      face,
      recentFaces: [face, ...previousFaces.slice(0, 1)],
      seenAt: timestamp,
    };

    const smoothedFace = smoothFace(face, ...previousFaces);
    const observation = {
      face: smoothedFace,
      rest: restingFace.getMeasurements(),
      activity: activity.getActivity(),
    };
    const frame: FaceFrame = {
      timestamp,
      faceFound: true,
      ...getEyeLevels(observation),
      ...getExpressionLevels(observation),
      limitation: getLimitation(face, observation),
      outline: face.outline,
    };
    restingFace.learnFace(smoothedFace, frame);
    activity.learnFace(smoothedFace, frame);
    return frame;
  }
}
