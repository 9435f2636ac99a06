import { brightenFace } from './brightenFace';
import { DimLightFilter } from './DimLightFilter';
import { measureEyeBrightnessBalance } from './eyeBrightness';
import type { FaceModel } from './FaceModel';
import type { Picture } from './FrameDecoder';
import { locateFace, type DetectedFace } from './locateFace';
import { RegionReader } from './RegionReader';
import { isNearRegion, type Region } from './regions';

const CROP_SIZE_PX = 256;

/** Finds the landmarks of the one face in consecutive crops of a camera stream. */
export class CropTracker {
  private readonly reader = new RegionReader(CROP_SIZE_PX);
  private crop: { region: Region; dimLightFilter: DimLightFilter } | null = null;
  private isMirrored = true;

  constructor(private readonly models: { plain: FaceModel; mirrored: FaceModel }) {}

  async trackFace(picture: Picture, faceRegion: Region): Promise<DetectedFace[]> {
    // The crop stays still while it can, so that consecutive crops can be averaged.
    if (!this.crop || !isNearRegion(faceRegion, this.crop.region)) {
      this.crop = { region: faceRegion, dimLightFilter: new DimLightFilter() };
    }
    const { region, dimLightFilter } = this.crop;
    const pixels = await this.reader.readRegion(picture, region);
    dimLightFilter.filterCrop(pixels);

    // The model reads the two sides of a face differently. With every second crop mirrored, that
    // bias cancels when consecutive readings are averaged.
    const isMirrored = (this.isMirrored = !this.isMirrored);
    const model = isMirrored ? this.models.mirrored : this.models.plain;
    const faces = await model.findFaces(new ImageData(brightenFace(pixels), CROP_SIZE_PX));

    return faces.map((modelPoints) => {
      const points = isMirrored
        ? modelPoints.map(({ x, y, z }) => ({ x: 1 - x, y, z }))
        : modelPoints;
      const { bounds, landmarks } = locateFace(points, region, picture);
      const balance = measureEyeBrightnessBalance(pixels, points);
      const eyeBrightnessBalance = isMirrored ? -balance : balance;
      return {
        bounds,
        landmarks: { ...landmarks, areSidesExchanged: isMirrored, eyeBrightnessBalance },
      };
    });
  }
}
