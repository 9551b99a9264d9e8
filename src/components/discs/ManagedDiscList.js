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
  const touch = useRef({});
  useEffect(() => setSwipedId(null), [subject]);

  const swipe = useMemo(
    () => ({
      noteTouch(disc) {
        touch.current = { id: disc.id };
        return false;
      },
      // Comes first for each touch, which may be on no row at all.
      forgetTouch() {
        touch.current = {};
        return false;
      },
      close: () => setSwipedId(null),
    }),
    [],
  );

  const onSwipe = useCallback(direction => {
    touch.current.hasSwiped = true;
    setSwipedId(direction === 'left' ? touch.current.id : null);
  }, []);

  const onPress = useCallback(
    disc => {
      // A browser also clicks the row on which a swipe ends.
      const { hasSwiped } = touch.current;
      touch.current = {};
      if (hasSwiped) return;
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
