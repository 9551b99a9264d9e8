import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useData } from './useData';

/** Every disc. A covered screen gets a change only after the screen in front has drawn it. */
export function useListedDiscs() {
  const discs = useData(data => data.discs);
  const later = useDeferredValue(discs);
  return useNavigation().isFocused() ? discs : later;
}
