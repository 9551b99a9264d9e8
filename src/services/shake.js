import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { UNSHAKEN, afterReading } from '../domain/dice/shake';

const READINGS = { interval: 20, adjustToInterfaceOrientation: false };

/** Calls `onShake` once for each shake. The accelerometer runs only while this is mounted. */
export function ShakeListener({ onShake }) {
  const { sensor, isAvailable } = useAnimatedSensor(
    SensorType.ACCELEROMETER,
    READINGS,
  );
  const state = useSharedValue(UNSHAKEN);

  useAnimatedReaction(
    () => sensor.get(),
    ({ x, y, z }) => {
      if (!isAvailable) return;
      const next = afterReading(state.get(), [x, y, z], Date.now());
      state.set(next);
      if (next.shaken) scheduleOnRN(onShake);
    },
  );
  return null;
}
