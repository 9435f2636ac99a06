import type { FaceMesh, InputImage, NormalizedLandmarkList, Options } from '@mediapipe/face_mesh';

/** Returns the landmarks of each face, in fractions of the image's size. */
export type RunModel = (image: ImageData) => Promise<NormalizedLandmarkList[]>;

/** The model's graph retains about 9 kB for each input until it is reset: 300 MB in an hour. */
const INPUTS_PER_RESET = 3000;

export async function startModel(model: FaceMesh, options: Options): Promise<RunModel> {
  let faces: NormalizedLandmarkList[] = [];
  // The package's types omit useCpuInference. It gives the same landmarks on every GPU.
  model.setOptions({ ...options, useCpuInference: true } as Options);
  model.onResults(({ multiFaceLandmarks, image }) => {
    faces = multiFaceLandmarks;
    if (image instanceof ImageBitmap) image.close();
  });
  await model.initialize();

  let inputCount = 0;
  return async (image) => {
    if (++inputCount % INPUTS_PER_RESET === 0) model.reset();
    // The package passes its input to `texImage2D`, which also accepts an ImageData.
    await model.send({ image: image as unknown as InputImage });
    return faces;
  };
}
