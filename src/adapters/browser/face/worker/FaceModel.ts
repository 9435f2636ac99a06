import type { FaceMesh, InputImage, NormalizedLandmarkList, Options } from '@mediapipe/face_mesh';

// The graph retains 8 kB for each input until it is reset, which delays the next input by 150 ms.
const INPUTS_PER_IDLE_RESET = 500;
const INPUTS_PER_FORCED_RESET = 3000;

/** One instance of MediaPipe's graph. It follows the faces of its previous input. */
export class FaceModel {
  private faces: NormalizedLandmarkList[] = [];
  private inputCount = 0;

  private constructor(private readonly mesh: FaceMesh) {
    mesh.onResults(({ multiFaceLandmarks, image }) => {
      this.faces = multiFaceLandmarks;
      if (image instanceof ImageBitmap) image.close();
    });
  }

  static async load(mesh: FaceMesh, options: Options): Promise<FaceModel> {
    // The package's types omit useCpuInference. It gives the same landmarks on every GPU.
    mesh.setOptions({ ...options, useCpuInference: true } as Options);
    const model = new FaceModel(mesh);
    await mesh.initialize();
    return model;
  }

  /** Returns the landmarks of each face, in fractions of the image's size. */
  async findFaces(image: ImageData): Promise<NormalizedLandmarkList[]> {
    this.releaseMemory(INPUTS_PER_FORCED_RESET);
    this.inputCount++;
    // The package passes its input to `texImage2D`, which also accepts an ImageData.
    await this.mesh.send({ image: image as unknown as InputImage });
    return this.faces;
  }

  /** Resets the graph if it holds `minInputCount` inputs. Call it while no gesture is under way. */
  releaseMemory(minInputCount = INPUTS_PER_IDLE_RESET): void {
    if (this.inputCount < minInputCount) return;
    this.inputCount = 0;
    this.mesh.reset();
  }
}
