import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { getImage } from '../support/queries';
import { advanceTimers, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** The flip lasts about 600 ms. */
const MID_FLIP_MS = 300;

/** Draws a card and returns the style of its face while the flip is in progress. */
async function getMidFlipStyle({ isMotionReduced }: { isMotionReduced: boolean }) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderApp();
  await pressButton('Draw');
  await advanceTimers(MID_FLIP_MS);

  let animatedView = getImage('The Star, upright');
  while (!animatedView.props.jestAnimatedStyle) {
    animatedView = animatedView.parent!;
  }
  return getAnimatedStyle(animatedView);
}

it('flips the drawn card by default', async () => {
  const style = await getMidFlipStyle({ isMotionReduced: false });

  expect(style.transform).toContainEqual({ rotateY: expect.stringMatching(/^-\d/) });
});

it('cross-fades the drawn card under reduced motion', async () => {
  const style = await getMidFlipStyle({ isMotionReduced: true });

  expect(style.transform).toBeUndefined();
  expect(style.opacity).toBeGreaterThan(0);
  expect(style.opacity).toBeLessThan(1);
});
