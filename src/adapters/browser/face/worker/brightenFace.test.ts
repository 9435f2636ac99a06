import { brightenFace } from './brightenFace';

function brightenGray(value: number): number[] {
  const data = new Uint8ClampedArray(32 * 32 * 4).map((_, index) =>
    index % 4 === 3 ? 255 : value,
  );
  return [...brightenFace({ data, width: 32, height: 32 }).subarray(0, 4)];
}

test('a dark face is lifted to 60 % and stays opaque', () => {
  expect(brightenGray(70)).toEqual([153, 153, 153, 255]);
});

test.each([0, 200])('a crop of value %d is unchanged', (value) => {
  expect(brightenGray(value)).toEqual([value, value, value, 255]);
});
