import vm from 'node:vm';
import fc from 'fast-check';
import { homePose, keptInside, topFace } from '../../../src/domain/dice/die';
import { numberMarking } from '../../../src/domain/dice/markings';
import {
  GRAVITY,
  INERTIA,
  STEP,
  resolveContacts,
  simulate,
} from '../../../src/domain/dice/physics';
import { pictureOf } from '../../../src/domain/dice/picture';
import { carried, momentOf } from '../../../src/domain/dice/playback';
import { dot, rotationAbout, unit } from '../../../src/domain/dice/space';
import { continueSearch, startSearch } from '../../../src/domain/dice/steering';
import { apart, faultsOf, seeded, steer, throwsOf } from '../../support/throws';

const TRAY = [4, 5];
const HOME = homePose(TRAY);
const REQUEST = { pose: HOME, tray: TRAY, faces: [2], flick: null, seed: 0.5 };
const LEVEL = { rotation: [1, 0, 0, 0], velocity: [0, 0, 0], spin: [0, 0, 0] };

describe('the solver', () => {
  test('drops a die in the time that gravity gives, and bounces it lower', () => {
    const { poses, landing, settled } = simulate(
      { ...LEVEL, position: [0, 0, 4] },
      TRAY,
      600,
    );
    expect(landing * STEP).toBeCloseTo(Math.sqrt((2 * 3) / GRAVITY), 1);
    const rebound = Math.max(
      ...poses.slice(landing).map(pose => pose.position[2]),
    );
    expect(rebound).toBeGreaterThan(1.05);
    expect(rebound).toBeLessThan(3);
    expect(settled).toBe(true);
    expect(poses.at(-1).position[2]).toBeCloseTo(1, 2);
  });

  test('stops a sliding die in the distance that Coulomb friction gives', () => {
    const { poses } = simulate(
      { ...LEVEL, position: [-2, 0, 1], velocity: [8, 0, 0] },
      TRAY,
      600,
    );
    const expected = 8 ** 2 / (2 * 0.6 * GRAVITY);
    expect(Math.abs(poses.at(-1).position[0] + 2 - expected)).toBeLessThan(0.1);
  });

  test('sends a die back from a wall', () => {
    const { poses } = simulate(
      { ...LEVEL, position: [2, 0, 9], velocity: [20, 0, 0] },
      TRAY,
      40,
    );
    const xs = poses.map(pose => pose.position[0]);
    expect(Math.max(...xs)).toBeGreaterThan(2.8);
    expect(Math.max(...xs)).toBeLessThan(3.01);
    expect(xs.at(-1)).toBeLessThan(1);
  });

  test('does not take a die that is balanced on an edge for settled', () => {
    const rotation = rotationAbout([1, 0, 0], Math.PI / 4);
    const pose = keptInside({ position: [0, 0, 0], rotation }, TRAY);
    expect(simulate({ ...LEVEL, ...pose }, TRAY, 12).settled).toBe(false);
  });

  test('adds no energy in any contact', () => {
    const vector = (length, most) =>
      fc.array(
        fc
          .integer({ min: -1000, max: 1000 })
          .map(n => ((n + 0.5) * most) / 1000),
        { minLength: length, maxLength: length },
      );
    const energyOf = ({ velocity, spin }) =>
      dot(velocity, velocity) + INERTIA * dot(spin, spin);
    let contacts = 0;
    fc.assert(
      fc.property(
        vector(2, 6),
        vector(4, 1),
        vector(3, 35),
        vector(3, 30),
        (place, turn, velocity, spin) => {
          const pose = keptInside(
            { position: [...place, 0], rotation: unit(turn) },
            TRAY,
          );
          const body = { ...pose, velocity: [...velocity], spin: [...spin] };
          if (resolveContacts(body, TRAY)) contacts += 1;
          expect(energyOf(body)).toBeLessThanOrEqual(
            energyOf({ velocity, spin }),
          );
        },
      ),
      { seed: 4, numRuns: 2000 },
    );
    expect(contacts).toBeGreaterThan(500);
  });
});

describe('steering', () => {
  const sample = [...throwsOf(400, 0.7)];

  test('lands every throw flat on its face, in time, inside the tray and with no energy gained', () => {
    expect(sample.flatMap(thrown => faultsOf(thrown))).toEqual([]);
  });

  test('is judged by a check that sees each fault', () => {
    const thrown = sample.find(({ turned }) => !turned);
    const { poses, faces } = thrown;
    const endingAt = change => ({
      ...thrown,
      poses: [...poses, { ...poses.at(-1), ...change }],
    });
    expect(faultsOf({ ...thrown, faces: [5 - faces[0]] })).toEqual([
      'wrong face',
    ]);
    expect(faultsOf({ ...thrown, poses: poses.slice(-9) })).toEqual([
      'too quick or slow',
      'jumped at the start',
    ]);
    expect(faultsOf(endingAt({ position: [20, 0, 1] }))).toEqual([
      'left the tray',
      'gained energy',
    ]);
    expect(
      faultsOf(endingAt({ rotation: rotationAbout([1, 0, 0], 0.1) })),
    ).toContain('cocked');
  });

  test('seldom needs a turn in flight, and that turn has no jump in it', () => {
    const turned = sample.filter(thrown => thrown.turned);
    expect(turned.length).toBeGreaterThan(0);
    expect(turned.length).toBeLessThan(sample.length / 10);
    for (const { poses } of turned) {
      poses.slice(1).forEach((pose, step) => {
        expect(apart(pose.rotation, poses[step].rotation)).toBeLessThan(0.2);
        expect(apart(pose.position, poses[step].position)).toBeLessThan(0.4);
      });
    }
  });

  test('spreads its tries over three frames at most', () => {
    expect(Math.max(...sample.map(thrown => thrown.tries))).toBe(24);
    const search = startSearch({ ...REQUEST, faces: [] });
    expect(continueSearch(search)).toBeNull();
    expect(search.tries).toBe(8);
  });

  test('repeats a throw from its seed', () => {
    expect(steer(REQUEST)).toEqual(steer(REQUEST));
    expect(steer({ ...REQUEST, seed: 0.6 })).not.toEqual(steer(REQUEST));
  });

  test.each([
    [10, 0],
    [-20, 0],
    [0, 25],
    [-9, -9],
  ])('carries the direction and strength of the flick %d, %d', (x, y) => {
    const random = seeded(0.3);
    for (let count = 0; count < 10; count += 1) {
      const pose = carried(HOME, [x / 10, y / 10], [9, 9]);
      const { poses } = steer({
        ...REQUEST,
        tray: [9, 9],
        pose,
        flick: [x, y],
        seed: random(),
      });
      const velocity = [0, 1].map(
        axis => (poses[1].position[axis] - poses[0].position[axis]) / STEP,
      );
      expect(apart(velocity, [x, y]) / Math.hypot(x, y)).toBeLessThan(0.15);
    }
  });
});

describe('playback', () => {
  const shown = steer(REQUEST);

  test.each([30, 60, 120])(
    'shows the simulated poses at %d frames a second',
    rate => {
      const frames = Math.ceil((shown.poses.length - 1) * STEP * rate) + 1;
      for (let frame = 0; frame <= frames; frame += 1) {
        const { pose } = momentOf(shown, frame / rate);
        const expected =
          shown.poses[(frame * 120) / rate] ?? shown.poses.at(-1);
        expect(apart(pose.position, expected.position)).toBeLessThan(1e-9);
        expect(apart(pose.rotation, expected.rotation)).toBeLessThan(1e-9);
      }
    },
  );

  test('moves smoothly between steps', () => {
    const [from, to] = shown.poses.slice(10).map(pose => pose.position);
    const { position } = momentOf(shown, 10.25 * STEP).pose;
    expect(apart(from, position) / apart(from, to)).toBeCloseTo(0.25);
  });

  test('lands, then settles on the chosen face however long a frame took', () => {
    expect(momentOf(shown, 0.1)).toMatchObject({
      landed: false,
      settled: false,
    });
    expect(momentOf(shown, 0.7)).toMatchObject({
      landed: true,
      settled: false,
    });
    const end = momentOf(shown, 3600);
    expect(end).toMatchObject({ landed: true, settled: true });
    expect(topFace(end.pose.rotation).face).toBe(2);
  });
});

test('a roll runs from the code and data that a phone copies to its UI thread', () => {
  const context = vm.createContext({});
  // As on a phone: a worklet is its source and a copy of what it captured, and nothing else is callable.
  const copied = value => {
    if (typeof value !== 'function') return JSON.parse(JSON.stringify(value));
    const { __initData: source, __closure: captured } = value;
    return vm
      .runInContext(source.code, context)
      .bind({ __closure: captured?.map(copied) });
  };
  const markings = [1, 2, 3, 4, 5, 6].map(numberMarking);
  const frameOf = ([start, search, moment, picture, carry]) => {
    const state = start({ ...REQUEST, pose: carry(HOME, [1, 1], TRAY) });
    const found = search(state) ?? search(state) ?? search(state);
    return picture(moment(found, 0.3).pose, markings);
  };
  const path = [startSearch, continueSearch, momentOf, pictureOf, carried];
  expect(frameOf(path.map(copied))).toEqual(frameOf(path));
});
