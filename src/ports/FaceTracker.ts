export type FaceTracker = object;
