import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';
import { WIDEST } from './widest';

/** Whether the screen has less room than `points` at the player's text size. */
export function useIsCramped(points = 350) {
  const { width } = useWindowDimensions();
  return Math.min(width, WIDEST) / useTextScale() < points;
}
