import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';
import { WIDEST } from './widest';

const RoomContext = createContext(WIDEST);

/** Follows the window once, for every row and control that adapts to it. */
export function RoomProvider({ children }) {
  const { width } = useWindowDimensions();
  const room = Math.min(width, WIDEST) / useTextScale();
  return <RoomContext value={room}>{children}</RoomContext>;
}

/** Whether the screen has less room than `points` at the player's text size. */
export const useIsCramped = (points = 350) => useContext(RoomContext) < points;
