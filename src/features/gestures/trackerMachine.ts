import { assign, setup, type SnapshotFrom } from 'xstate';

export const FACE_LOSS_TIMEOUT_MS = 1000;

interface TrackerContext {
  /** The timestamp of the latest frame. The machine has no timers, so a replay behaves the same. */
  now: number;
  faceSeenAt: number;
  cooldownEndsAt: number;
}

type TrackerEvent =
  | { type: 'cameraStarted' }
  | { type: 'cameraStalled' }
  | { type: 'frame'; timestamp: number; faceFound: boolean }
  | { type: 'gestureHeld'; cooldownMs: number };

export const trackerMachine = setup({
  types: { context: {} as TrackerContext, events: {} as TrackerEvent },
  guards: {
    isFaceVisible: ({ context }) => context.faceSeenAt === context.now,
    isFaceLost: ({ context }) => context.now - context.faceSeenAt > FACE_LOSS_TIMEOUT_MS,
    isCoolingDown: ({ context }) => context.now < context.cooldownEndsAt,
    isCooldownOver: ({ context }) => context.now >= context.cooldownEndsAt,
  },
  actions: {
    recordFrame: assign(({ context, event }) =>
      event.type === 'frame'
        ? {
            now: event.timestamp,
            faceSeenAt: event.faceFound ? event.timestamp : context.faceSeenAt,
          }
        : {},
    ),
  },
}).createMachine({
  context: { now: 0, faceSeenAt: -Infinity, cooldownEndsAt: -Infinity },
  initial: 'idle',
  on: {
    frame: { actions: 'recordFrame' },
    cameraStalled: { target: '.searching', actions: assign({ faceSeenAt: -Infinity }) },
  },
  states: {
    idle: { on: { cameraStarted: 'searching' } },
    searching: { always: { guard: 'isFaceVisible', target: 'tracking' } },
    tracking: {
      always: [
        { guard: 'isFaceLost', target: 'searching' },
        // Losing the face and finding it again does not shorten a cooldown.
        { guard: 'isCoolingDown', target: 'cooldown' },
      ],
      on: {
        gestureHeld: {
          target: 'fired',
          actions: assign({
            cooldownEndsAt: ({ context, event }) => context.now + event.cooldownMs,
          }),
        },
      },
    },
    fired: { on: { frame: { target: 'cooldown', actions: 'recordFrame' } } },
    cooldown: {
      always: [
        { guard: 'isFaceLost', target: 'searching' },
        { guard: 'isCooldownOver', target: 'tracking' },
      ],
    },
  },
});

export type TrackerState = SnapshotFrom<typeof trackerMachine>['value'];
