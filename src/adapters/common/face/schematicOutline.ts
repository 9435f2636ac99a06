import type { FaceMeasurements, FaceOutline } from '../../../ports/FaceTracker';

const POINTS_PER_ELLIPSE = 36;

/** Draws a face from its measurements, for a tracker that reports no contours. */
export function createSchematicOutline(face: FaceMeasurements): FaceOutline {
  const rollRad = (face.rollDeg * Math.PI) / 180;
  const [sinRoll, cosRoll] = [Math.sin(rollRad), Math.cos(rollRad)];
  // In face widths from its centre. Negative x is the user's right.
  const createEllipse = (centerX: number, centerY: number, radiusX: number, radiusY: number) =>
    Array.from({ length: POINTS_PER_ELLIPSE + 1 }, (_, index): [number, number] => {
      const angle = (2 * Math.PI * index) / POINTS_PER_ELLIPSE;
      const x = centerX + radiusX * Math.cos(angle);
      const y = centerY + radiusY * Math.sin(angle);
      return [
        face.centerX + (x * cosRoll + y * sinRoll) * face.width,
        face.centerY + (y * cosRoll - x * sinRoll) * face.width,
      ];
    });

  const browY = -0.25 - 0.07 * face.browRaise;
  return [
    createEllipse(0, 0, 0.5, 0.62),
    createEllipse(-0.21, browY, 0.12, 0),
    createEllipse(0.21, browY, 0.12, 0),
    createEllipse(-0.21, -0.12, 0.1, 0.05 * face.rightEyeOpening),
    createEllipse(0.21, -0.12, 0.1, 0.05 * face.leftEyeOpening),
    createEllipse(-0.1 * face.mouthOffset, 0.3, 0.17, 0.01 + 0.12 * face.mouthOpening),
  ];
}
