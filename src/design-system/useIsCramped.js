import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';

/** Whether the screen has less room than `points` at the player's text size. */
export function useIsCramped(points = 350) {
  const { width } = useWindowDimensions();
  return width / useTextScale() < points;
}
