import type { Face, FaceFrame, FaceMeasurements, FaceReading } from '../../../ports/FaceTracker';
import { createRestingFrame } from '../faceFrames';
import { MAX_FRAME_GAP_MS } from '../HoldDetector';
import { FACE_LOSS_TIMEOUT_MS } from '../trackerMachine';
import { getExpressionLevels } from './expressionLevels';
import { getEyeLevels } from './eyeLevels';
import { FaceActivity } from './FaceActivity';
import { mapMeasurements } from './measurements';
import { getTurnDeg, type Observation } from './observation';
import { RestingFace } from './RestingFace';

/** Facing the camera always counts, even for a pianist whose usual pose is towards the keys. */
const FRONTAL_ANGLE_DEG = 15;
/** Beyond this angle from the camera, the nose or the brows begin to hide an eye. */
const MAX_CAMERA_ANGLE_DEG = 35;
/** Beyond this angle from the usual pose, the user is not looking at the page. */
const MAX_TURN_DEG = 20;

interface TrackedFace {
  face: Face;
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

/** Halves the noise, and cancels the bias of a tracker that mirrors every second frame. */
function averageFaces(face: Face, previous: Face): FaceMeasurements {
  return {
    ...mapMeasurements((name) => ((face[name] ?? 0) + (previous[name] ?? 0)) / 2),
    eyeBrightnessBalance: face.eyeBrightnessBalance,
  };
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
      seenAt: timestamp,
      restingFace: new RestingFace(face),
      activity: new FaceActivity(),
    };
    const { restingFace, activity, face: previousFace, seenAt } = this.tracked;
    this.tracked = { ...this.tracked, face, seenAt: timestamp };

    const meanFace =
      timestamp - seenAt <= MAX_FRAME_GAP_MS ? averageFaces(face, previousFace) : face;
    const observation = {
      face: meanFace,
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
    restingFace.learnFace(meanFace, frame);
    activity.learnFace(meanFace, frame);
    return frame;
  }
}
