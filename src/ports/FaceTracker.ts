// Left and right are always the user's own.

/** Polylines of the face's contours, in fractions of the unmirrored frame's longer side. */
export type FaceOutline = [x: number, y: number][][];

/**
 * What every tracker can measure. Expressions are scaled so that a typical face moves by 1 between
 * rest and the full expression. The values at rest differ from face to face.
 */
export interface FaceMeasurements {
  /** About 1 for an open eye and 0 for a closed one. */
  leftEyeOpening: number;
  rightEyeOpening: number;
  /** Contraction of that side of the face between the brow and the corner of the mouth. */
  leftSqueeze: number;
  rightSqueeze: number;
  /** The logarithm of the left eye's brightness over the right one's, where pixels can be read. */
  eyeBrightnessBalance?: number;
  mouthOpening: number;
  /** Positive to the right. */
  mouthOffset: number;
  browRaise: number;
  /** Positive when the head turns right. */
  yawDeg: number;
  /** Positive when the head is lowered. */
  pitchDeg: number;
  /** Positive when the head tilts towards the right shoulder. */
  rollDeg: number;
  /** The centre and width of the face, in the coordinates of `FaceOutline`. */
  centerX: number;
  centerY: number;
  width: number;
}

export interface Face extends FaceMeasurements {
  /** The face is beyond the range in which the tracker resolves the eyelids. */
  isTooFar: boolean;
  outline: FaceOutline;
}

/** A tracker's raw output for one camera frame. */
export interface FaceReading {
  /** Capture time in milliseconds, on any monotonic clock. */
  timestamp: number;
  face: Face | null;
}

/** One camera frame, normalised to the tracked face at rest. */
export interface FaceFrame {
  /** Capture time in milliseconds, on any monotonic clock. */
  timestamp: number;
  faceFound: boolean;
  /** 0 to 1. */
  leftEyeOpen: number;
  rightEyeOpen: number;
  mouthOpen: number;
  /** -1 to 1, positive to the right. */
  mouthOffsetX: number;
  /** -1 to 1, positive to the right. */
  headTilt?: number;
  /** 0 to 1. */
  browRaise?: number;
  /** The eye is mostly shut, whether or not that counts as a wink. It releases no wink. */
  isLeftEyeShut?: boolean;
  isRightEyeShut?: boolean;
  /** Set when a face is found but its expression cannot be measured. */
  limitation?: 'tooFar' | 'turnedAway';
  outline?: FaceOutline;
}

/** `failed` covers every cause without a code of its own, such as a model that does not load. */
export type CameraFailure = 'denied' | 'missing' | 'busy' | 'failed';

export interface CaptureOptions<Sample> {
  /**
   * When `false`, a missing permission is reported as `denied` without a system prompt. Android's
   * prompt sends the app to the background, so prompting on each return would never end.
   */
  canPrompt: boolean;
  /** Called for every processed camera frame, with or without a face. */
  onSample: (sample: Sample) => void;
  /** A later sample clears the failure, as when an interruption ends. */
  onFailure: (failure: CameraFailure) => void;
}

export interface CaptureSession {
  /** While `isIdle`, no gesture is under way and the source may skip frames to save power. */
  setIdle?(isIdle: boolean): void;
  /** Releases the camera, even while it is still starting. No callback is called afterwards. */
  stop(): void;
}

interface FaceSource<Sample> {
  /** At most one session runs at a time. */
  startCapture(options: CaptureOptions<Sample>): CaptureSession;
  /** `null` where the app cannot open the system's permission settings. */
  openSystemSettings: (() => void) | null;
}

/** A camera with a face model. `createNormalizingTracker` makes a `FaceTracker` of it. */
export type FaceSensor = FaceSource<FaceReading>;

export type FaceTracker = FaceSource<FaceFrame>;
