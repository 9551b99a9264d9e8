import { useWindowDimensions } from 'react-native';

/** A phone enlarges text by itself. */
export const fontSize = points => points;

export const useTextScale = () => useWindowDimensions().fontScale;
