import { FaceFollower } from './FaceFollower';
import type { FrameSize, Region } from './regions';

interface Person {
  bounds: Region;
}
type Scene = FrameSize & { people: Person[] };

const PLAYER = { bounds: { centerX: 500, centerY: 380, size: 320 } };
const BYSTANDER = { bounds: { centerX: 1000, centerY: 200, size: 180 } };

/** Like the model, finds the faces that lie inside `region` and fill an eighth of it. */
function detectFaces({ people }: Scene, region: Region): Promise<Person[]> {
  return Promise.resolve(
    people.filter(({ bounds }) => {
      const offset = Math.max(
        Math.abs(bounds.centerX - region.centerX),
        Math.abs(bounds.centerY - region.centerY),
      );
      return offset + bounds.size / 2 <= region.size / 2 && bounds.size >= region.size / 8;
    }),
  );
}

function createFaceFinder() {
  const follower = new FaceFollower(detectFaces, detectFaces);
  return (timestamp: number, ...people: Person[]) =>
    follower.findFace({ width: 1280, height: 720, people }, timestamp);
}

test('a face of 80 px is found anywhere in the first frame', async () => {
  for (let centerX = 40; centerX <= 1240; centerX += 60) {
    for (let centerY = 40; centerY <= 680; centerY += 64) {
      const person = { bounds: { centerX, centerY, size: 80 } };
      expect(await createFaceFinder()(0, person)).toBe(person);
    }
  }
});

test('the nearer of two faces is followed', async () => {
  expect(await createFaceFinder()(0, BYSTANDER, PLAYER)).toBe(PLAYER);
});

test('a neighbour of similar size does not take over', async () => {
  const findFace = createFaceFinder();
  await findFace(0, PLAYER);
  const neighbour = { bounds: { centerX: 1000, centerY: 380, size: 360 } };
  expect(await findFace(3000, neighbour, PLAYER)).toBe(PLAYER);
});

test('a bystander is not followed while the player is briefly hidden', async () => {
  const findFace = createFaceFinder();
  await findFace(0, BYSTANDER, PLAYER);
  expect(await findFace(3000, BYSTANDER)).toBeNull();
});

test('a smaller face is followed once the previous one has been gone for a while', async () => {
  const findFace = createFaceFinder();
  await findFace(0, PLAYER);
  expect(await findFace(6000, BYSTANDER)).toBe(BYSTANDER);
});

test('a player who arrives later takes over from a bystander', async () => {
  const findFace = createFaceFinder();
  await findFace(0, BYSTANDER);
  expect(await findFace(2000, BYSTANDER, PLAYER)).toBe(PLAYER);
});
