import { z } from 'zod';
import type { Face, FaceReading } from '../../../ports/FaceTracker';
import { measureFaceAnchor } from '../../common/face/blendShapeMapping';
import { measureLandmarks } from '../../common/face/landmarkMapping';

const COORDINATE_COUNT = 478 * 3;

/** Android's output. */
const landmarksSchema = z.object({
  // Checked by length alone: a schema per element would run 43,000 times a second.
  coordinates: z.custom<number[]>(
    (value) => Array.isArray(value) && value.length === COORDINATE_COUNT,
  ),
  frameWidth: z.number().positive(),
  frameHeight: z.number().positive(),
});

/** iOS's output. */
const anchorSchema = z.object({
  blendShapes: z.record(z.string(), z.number()).transform(convertToSwiftNames),
  transform: z.array(z.number()).length(16),
});

/** A frame without a face has neither `landmarks` nor `anchor`. */
const nativeFrameSchema = z.object({
  timestamp: z.number(),
  landmarks: landmarksSchema.nullish(),
  anchor: anchorSchema.nullish(),
});

/** The raw value of ARKit's `eyeBlinkLeft` is `eyeBlink_L`. */
function convertToSwiftNames(blendShapes: Record<string, number>): Record<string, number> {
  return Object.fromEntries(
    Object.entries(blendShapes).map(([rawName, coefficient]) => [
      rawName.replace(/_L$/, 'Left').replace(/_R$/, 'Right'),
      coefficient,
    ]),
  );
}

function measureFace({ landmarks, anchor }: z.infer<typeof nativeFrameSchema>): Face | null {
  if (landmarks) return measureLandmarks(landmarks);
  return anchor ? measureFaceAnchor(anchor) : null;
}

/** Returns `null` for an invalid event, such as one whose transform holds NaN. */
export function parseNativeFrame(event: unknown): FaceReading | null {
  const { data: frame } = nativeFrameSchema.safeParse(event);
  return frame ? { timestamp: frame.timestamp, face: measureFace(frame) } : null;
}
