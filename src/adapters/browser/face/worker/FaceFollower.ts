import { getFrameRegion, getTileRegions, type FrameSize, type Region } from './regions';

export type DetectFaces<Frame, Face> = (frame: Frame, region: Region) => Promise<Face[]>;

/** The crop around the followed face, relative to it: room to move, but not for a second face. */
const CROP_SCALE = 1.7;
/** A face that is this much larger than another is clearly nearer to the camera. */
const NEARER_FACE_RATIO = 1.3;
/** For this long after a face is lost, nobody behind it is followed in its place. */
const FACE_MEMORY_MS = 5000;
const SCAN_INTERVAL_MS = 2000;

/** Follows the face that is nearest to the camera, and finds it even when it is small. */
export class FaceFollower<Frame extends FrameSize, Face extends { bounds: Region }> {
  private target: { bounds: Region; seenAt: number } | null = null;
  private frameScannedAt = -Infinity;
  private tilesScannedAt = -Infinity;

  constructor(
    /** Finds the one face in a crop. Called with consecutive frames. */
    private readonly trackFace: DetectFaces<Frame, Face>,
    /** Finds all faces in a region. */
    private readonly scanRegion: DetectFaces<Frame, Face>,
  ) {}

  async findFace(frame: Frame, timestamp: number): Promise<Face | null> {
    if (this.target && timestamp - this.target.seenAt > FACE_MEMORY_MS) this.target = null;
    let face = await this.trackAround(frame, this.target?.bounds);

    if (!face) {
      const minSize = (this.target?.bounds.size ?? 0) / NEARER_FACE_RATIO;
      const bounds =
        (await this.scanFrame(frame, timestamp, minSize)) ??
        (await this.scanTiles(frame, timestamp, minSize));
      face = await this.trackAround(frame, bounds);
    } else if (timestamp - this.frameScannedAt >= SCAN_INTERVAL_MS) {
      // The player may have sat down after someone in the background was found.
      const bounds = await this.scanFrame(frame, timestamp, face.bounds.size * NEARER_FACE_RATIO);
      face = (await this.trackAround(frame, bounds)) ?? face;
    }

    if (face) this.target = { bounds: face.bounds, seenAt: timestamp };
    return face ?? null;
  }

  private async trackAround(frame: Frame, bounds?: Region): Promise<Face | undefined> {
    if (!bounds) return undefined;
    const [face] = await this.trackFace(frame, { ...bounds, size: bounds.size * CROP_SCALE });
    return face && face.bounds.size >= bounds.size / NEARER_FACE_RATIO ? face : undefined;
  }

  private scanFrame(frame: Frame, timestamp: number, minSize: number) {
    this.frameScannedAt = timestamp;
    return this.findLargestBounds(frame, [getFrameRegion(frame)], minSize);
  }

  private async scanTiles(frame: Frame, timestamp: number, minSize: number) {
    if (timestamp - this.tilesScannedAt < SCAN_INTERVAL_MS) return undefined;
    this.tilesScannedAt = timestamp;
    return this.findLargestBounds(frame, getTileRegions(frame), minSize);
  }

  private async findLargestBounds(frame: Frame, regions: Region[], minSize: number) {
    let largest: Region | undefined;
    for (const region of regions) {
      for (const { bounds } of await this.scanRegion(frame, region)) {
        if (bounds.size > (largest?.size ?? minSize)) largest = bounds;
      }
    }
    return largest;
  }
}
