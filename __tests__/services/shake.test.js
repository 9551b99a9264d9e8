import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';
import { ShakeListener } from '../../src/services/shake';
import { bump, shaking, streamOf, walking } from '../support/motions';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));

const gravity = () => [0, Platform.OS === 'ios' ? -9.81 : 0, 0];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a shake', 1, shaking(4, 25), true],
  ['a walk', 0, walking, true],
  ['a bump', 0, bump, true],
  ['a phone with no accelerometer', 0, shaking(4, 25), false],
])('%s gives %d rolls', async (_, rolls, motion, isAvailable) => {
  const sensor = makeMutable({ x: 0, y: 0, z: 0 });
  useAnimatedSensor.mockReturnValue({ sensor, isAvailable });
  const onShake = jest.fn();
  await render(<ShakeListener onShake={onShake} />);

  await act(async () => {
    for (const { reading } of streamOf(motion, {
      rate: 50,
      gravity,
      seconds: 3,
    })) {
      const [x, y, z] = reading;
      sensor.set({ x, y, z });
      await jest.advanceTimersByTimeAsync(20);
    }
  });
  expect(onShake).toHaveBeenCalledTimes(rolls);
});
