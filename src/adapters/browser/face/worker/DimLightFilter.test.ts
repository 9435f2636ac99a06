import { createHash } from 'node:crypto';
import { DimLightFilter } from './DimLightFilter';
import { getMeanBrightness, type Pixels } from './pixels';

const SIZE = 128;
const SKIN_VALUE = 34;
const IRIS_AREA = { centerX: 0.25, centerY: 0.25, width: 0.03, height: 0.03 };

/** A dim, even face with uniform noise of ±8 that depends on `seed`. */
function createDimCrop(seed: number, { hasIris = false } = {}): Pixels {
  const noise = createHash('shake128', { outputLength: SIZE * SIZE })
    .update(String(seed))
    .digest();
  const data = new Uint8ClampedArray(SIZE * SIZE * 4);
  noise.forEach((byte, index) => {
    const isIris = hasIris && Math.hypot((index % SIZE) - SIZE / 4, index / SIZE - SIZE / 4) < 6;
    data.fill((isIris ? 14 : SKIN_VALUE) + (byte - 128) / 16, 4 * index, 4 * index + 3);
  });
  return { data, width: SIZE, height: SIZE };
}

function filterLastCrop(earlierCrops: Pixels[], crop: Pixels): Pixels {
  const filter = new DimLightFilter();
  for (const pixels of [...earlierCrops, crop]) filter.filterCrop(pixels);
  return crop;
}

function getNoise({ data }: Pixels): number {
  const values = data.filter((_, offset) => offset % 4 === 0);
  return values.reduce(
    (sum, value, index) => sum + Math.abs(value - (values[index - 1] ?? value)),
    0,
  );
}

test('a well-lit crop is unchanged', () => {
  const data = new Uint8ClampedArray(SIZE * SIZE * 4).map((_, offset) => 100 + 20 * (offset % 4));
  const filtered = filterLastCrop([], { data, width: SIZE, height: SIZE });
  expect([...filtered.data.subarray(0, 4)]).toEqual([100, 120, 140, 160]);
});

test('nine still crops have a third of the noise of one', () => {
  const earlierCrops = Array.from({ length: 8 }, (_, seed) => createDimCrop(seed));
  const averagedNoise = getNoise(filterLastCrop(earlierCrops, createDimCrop(8)));
  expect(averagedNoise / getNoise(filterLastCrop([], createDimCrop(8)))).toBeCloseTo(1 / 3, 1);
});

test('a closing eye leaves no trace of its iris', () => {
  const earlierCrops = Array.from({ length: 8 }, (_, seed) =>
    createDimCrop(seed, { hasIris: true }),
  );
  const closedEye = filterLastCrop(earlierCrops, createDimCrop(8));
  const withoutHistory = filterLastCrop([], createDimCrop(8));
  expect(getMeanBrightness(closedEye, IRIS_AREA)).toBeCloseTo(
    getMeanBrightness(withoutHistory, IRIS_AREA),
  );
});
