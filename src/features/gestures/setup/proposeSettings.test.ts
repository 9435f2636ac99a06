import {
  EXPRESSIONS,
  sampleScript,
  type Expression,
  type FaceScript,
} from '../../../../test/faces/faceScripts';
import {
  GESTURE_SETTINGS,
  mapGestures,
  type Gesture,
} from '../../../storage/schemas/gestureSettings';
import { proposeSettings } from './proposeSettings';

const { rest, blink, rightWink, leftWink, mouthOpen, browRaise } = EXPRESSIONS;

function getProposal(
  attempts: Partial<Record<Gesture, Expression>>,
  playing: FaceScript = [],
  settings = GESTURE_SETTINGS.defaults,
) {
  const recording = {
    playing: sampleScript([[rest, 1000], ...playing, [rest, 1000]]),
    ...mapGestures((gesture) => sampleScript([[attempts[gesture] ?? rest, 2000]])),
  };
  return proposeSettings(recording, settings);
}

test('a user who can make every gesture gets the winks', () => {
  expect(getProposal(EXPRESSIONS, [[blink, 900]])).toMatchObject({
    forwardGesture: 'rightWink',
    backGesture: 'leftWink',
    swapSides: false,
  });
});

test('a singer who can wink only one eye is not given the mouth', () => {
  const proposal = getProposal({ leftWink, rightWink: blink, mouthOpen, browRaise }, [
    [mouthOpen, 1500],
  ]);
  expect(proposal).toMatchObject({ forwardGesture: 'browRaise', backGesture: 'leftWink' });
});

test('a movement in the playing that is shorter than the hold does not rule a gesture out', () => {
  expect(getProposal({ mouthOpen }, [[mouthOpen, 200]])).toMatchObject({
    forwardGesture: 'mouthOpen',
    backGesture: 'none',
    holdMs: 400,
  });
});

test('two gestures that trigger each other are not paired', () => {
  const proposal = getProposal({ mouthOpen: { ...mouthOpen, ...browRaise }, browRaise });
  expect(proposal?.backGesture).toBe('none');
});

test('a small gesture gets a higher sensitivity', () => {
  expect(getProposal({ browRaise: { browRaise: 0.55 } })?.sensitivity.browRaise).toBeGreaterThan(7);
});

test('lively playing gets a lower sensitivity', () => {
  const proposal = getProposal({ browRaise }, [[{ browRaise: 0.55 }, 1000]]);
  expect(proposal?.sensitivity.browRaise).toBeLessThan(4);
});

test.each([false, true])('exchanged sides reverse a swapSides of %s', (swapSides) => {
  const settings = { ...GESTURE_SETTINGS.defaults, swapSides };
  const proposal = getProposal({ rightWink: leftWink, leftWink: rightWink }, [], settings);
  expect(proposal).toMatchObject({ forwardGesture: 'rightWink', swapSides: !swapSides });
});

test('one attempt on the wrong side does not swap the sides', () => {
  expect(getProposal({ rightWink: leftWink, browRaise })?.swapSides).toBe(false);
});

test('there is no proposal when nothing stands out', () => {
  expect(getProposal({})).toBeNull();
});
