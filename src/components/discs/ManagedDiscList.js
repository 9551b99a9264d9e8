import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { haptics } from '../../services/haptics';
import { DiscList } from './DiscList';
import { SwipeArea } from './SwipeArea';

/** A list whose discs open on a tap, offer commands on a swipe, and join a `selection`. */
export function ManagedDiscList({ selection, subject, ...props }) {
  const navigation = useNavigation();
  const { ids, isActive, toggle } = selection;
  const [swipedId, setSwipedId] = useState(null);
  const touchedId = useRef(null);
  useEffect(() => setSwipedId(null), [subject]);

  const swipe = useMemo(
    () => ({
      noteTouch(disc) {
        touchedId.current = disc.id;
      },
      // Comes first for each touch, which may be on no row at all.
      forgetTouch() {
        touchedId.current = null;
      },
      close: () => setSwipedId(null),
    }),
    [],
  );

  const onSwipe = direction =>
    setSwipedId(direction === 'left' ? touchedId.current : null);

  const onPress = useCallback(
    disc => {
      swipe.close();
      if (isActive) toggle(disc);
      else navigation.navigate('DiscDetail', { id: disc.id });
    },
    [isActive, navigation, swipe, toggle],
  );

  const onLongPress = useCallback(
    disc => {
      haptics.select();
      swipe.close();
      toggle(disc);
    },
    [swipe, toggle],
  );

  return (
    <SwipeArea onSwipe={onSwipe} onTouch={swipe.forgetTouch}>
      <DiscList
        subject={subject}
        selectedIds={ids}
        swipe={isActive ? undefined : swipe}
        swipedId={isActive ? null : swipedId}
        onPress={onPress}
        onLongPress={onLongPress}
        onScrollBeginDrag={swipe.close}
        {...props}
      />
    </SwipeArea>
  );
}
