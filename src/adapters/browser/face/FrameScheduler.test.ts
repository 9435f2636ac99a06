import { FrameScheduler } from './FrameScheduler';

test.each([
  { cameraRate: 30, isIdle: false, expectedRate: 30 },
  { cameraRate: 60, isIdle: false, expectedRate: 30 },
  { cameraRate: 30, isIdle: true, expectedRate: 10 },
  { cameraRate: 15, isIdle: true, expectedRate: 15 },
  { cameraRate: 10, isIdle: true, expectedRate: 10 },
])(
  '$expectedRate of $cameraRate fps are accepted when isIdle is $isIdle',
  ({ cameraRate, isIdle, expectedRate }) => {
    const scheduler = new FrameScheduler();
    scheduler.isIdle = isIdle;
    const timestamps = Array.from(
      { length: cameraRate },
      (_, index) => (index * 1000) / cameraRate,
    );
    expect(timestamps.filter((timestamp) => scheduler.acceptFrame(timestamp))).toHaveLength(
      expectedRate,
    );
  },
);

test('a frame that arrives while the model is busy is dropped', () => {
  expect(new FrameScheduler().acceptFrame(0, { isBusy: true })).toBe(false);
});
