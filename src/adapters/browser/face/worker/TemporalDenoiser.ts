import { applyRamp, type Ramp } from '../../../../features/gestures/normalization/ramp';
import { getQuantile } from '../../../../features/gestures/normalization/SampleWindow';

/** A still pixel is the mean of up to this many images. */
const MAX_IMAGE_COUNT = 20;
/** Noise mostly cancels within a block, and a moving eyelid does not. */
const BLOCK_SIZE_PX = 4;
/** Motion counts for this many blocks around it, so that an eye is renewed as a whole. */
const MOTION_RADIUS = 2;
/** The share of its history that a block keeps, by its motion over that which noise causes. */
const HISTORY_TRUST: Ramp = [2.2, 1.6];

/** Averages consecutive square images of one channel, except where something has moved. */
export class TemporalDenoiser {
  private readonly means: Float32Array;
  private readonly blocksPerRow: number;
  /** The index of each pixel's block. */
  private readonly blockIndexes: Uint16Array;
  /** How many images each block's means are made of. */
  private imageCounts: Float32Array;

  constructor(size: number) {
    this.means = new Float32Array(size * size);
    this.blocksPerRow = Math.ceil(size / BLOCK_SIZE_PX);
    this.imageCounts = new Float32Array(this.blocksPerRow ** 2);
    this.blockIndexes = new Uint16Array(size * size).map((_, index) => {
      const [row, column] = [index / size / BLOCK_SIZE_PX, (index % size) / BLOCK_SIZE_PX];
      return Math.floor(row) * this.blocksPerRow + Math.floor(column);
    });
  }

  /** Returns the denoised image, which is valid until the next call. */
  addImage(image: Float32Array): Float32Array {
    const { means, blockIndexes } = this;
    const motions = this.measureMotions(image);
    // Most of a face is still or featureless, so the median measures the noise.
    const noise = getQuantile(motions, 0.5) + Number.EPSILON;
    const imageCounts = this.imageCounts.map((imageCount, blockIndex) => {
      const trust = applyRamp((motions[blockIndex] ?? 0) / noise, HISTORY_TRUST);
      return Math.min(imageCount * trust + 1, MAX_IMAGE_COUNT);
    });
    for (let index = 0; index < image.length; index++) {
      const mean = means[index] ?? 0;
      means[index] =
        mean + ((image[index] ?? 0) - mean) / (imageCounts[blockIndexes[index] ?? 0] ?? 1);
    }
    this.imageCounts = imageCounts;
    return means;
  }

  /** Returns how much the neighbourhood of each block differs from the means. */
  private measureMotions(image: Float32Array): Float32Array {
    const { means, blockIndexes, blocksPerRow } = this;
    const changes = new Float32Array(this.imageCounts.length);
    for (let index = 0; index < image.length; index++) {
      const blockIndex = blockIndexes[index] ?? 0;
      changes[blockIndex] = (changes[blockIndex] ?? 0) + (image[index] ?? 0) - (means[index] ?? 0);
    }
    return changes.map((_, blockIndex) => {
      let motion = 0;
      for (let row = -MOTION_RADIUS; row <= MOTION_RADIUS; row++) {
        for (let column = -MOTION_RADIUS; column <= MOTION_RADIUS; column++) {
          motion += Math.abs(changes[blockIndex + row * blocksPerRow + column] ?? 0);
        }
      }
      return motion;
    });
  }
}
