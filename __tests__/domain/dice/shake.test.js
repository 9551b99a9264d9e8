import { UNSHAKEN, afterReading } from '../../../src/domain/dice/shake';
import {
  bump,
  running,
  shaking,
  streamOf,
  walking,
} from '../../support/motions';

const GRAVITIES = {
  'without gravity': () => [0, 0, 0],
  'with gravity': () => [0, -6.9, -6.9],
};

function shakeTimes(motion, rate, gravity) {
  let state = UNSHAKEN;
  return streamOf(motion, { rate, gravity }).flatMap(({ reading, time }) => {
    state = afterReading(state, reading, time);
    return state.shaken ? [time] : [];
  });
}

describe.each(
  Object.keys(GRAVITIES).flatMap(name =>
    [30, 50, 120].map(rate => [name, rate]),
  ),
)('%s, at %d readings a second', (name, rate) => {
  const shakesIn = motion => shakeTimes(motion, rate, GRAVITIES[name]);

  test.each([
    [3, 22],
    [4, 25],
    [6, 40],
  ])(
    'a shake at %d Hz and %d m/s² counts once, within a second',
    (hertz, peak) => {
      const times = shakesIn(shaking(hertz, peak));
      expect(times).toHaveLength(1);
      expect(times[0]).toBeLessThan(2000);
    },
  );

  test('a long shake counts once, and two shakes count twice', () => {
    expect(shakesIn(shaking(4, 25, 4))).toHaveLength(1);
    expect(shakesIn(time => shaking(4, 25)(time % 3))).toHaveLength(2);
  });

  test.each([
    ['walking', walking],
    ['running', running],
    ['a single bump', bump],
    ['a gentle wave', shaking(2, 6)],
    ['one flick of the wrist', shaking(4, 30, 0.25)],
  ])('%s does not count', (_, motion) => {
    expect(shakesIn(motion)).toEqual([]);
  });
});

test('turning the phone over and over on a walk does not count', () => {
  const turning = time => [
    0,
    9.81 * Math.sin(time * 4),
    9.81 * Math.cos(time * 4),
  ];
  expect(shakeTimes(walking, 50, turning)).toEqual([]);
});
