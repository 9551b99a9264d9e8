import { followPointer } from '../../design-system/pointer.web';
import { SWIPE } from './swipeLimits';

/** Gesture Handler would measure each of the list's ancestors at every pointer event, taps included. */
export function SwipeArea({ onSwipe, onTouch, children }) {
  function follow(event) {
    onTouch();
    const pointer = followPointer(event, {
      onMove(x, y) {
        if (Math.abs(y) > SWIPE.down) pointer.stop();
        else if (Math.abs(x) > SWIPE.across) {
          pointer.take();
          onSwipe(x < 0 ? 'left' : 'right');
        }
      },
    });
  }
  return (
    <div className="view swipe-area" onPointerDownCapture={follow}>
      {children}
    </div>
  );
}
