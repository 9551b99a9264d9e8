import { StyleSheet } from 'react-native';
import { followPointer } from './pointer.web';

const HOLD_MS = 500;
const SLOP = 10;

function awaitHold(event, onHold) {
  let timer;
  const pointer = followPointer(event, {
    onMove: (x, y) => Math.hypot(x, y) > SLOP && clearTimeout(timer),
    onEnd: () => clearTimeout(timer),
  });
  timer = setTimeout(() => {
    pointer.take();
    onHold();
  }, HOLD_MS);
}

/** The browser's own button, at a fraction of a Pressable's cost. The page's CSS gives its looks. */
export function Touchable({
  label,
  'aria-label': name = label,
  'aria-busy': isBusy,
  'aria-checked': isChecked,
  'aria-selected': isCurrent,
  role = 'button',
  whilePressed = 'dimmed',
  selected,
  disabled,
  style,
  onPress,
  onPressIn,
  onLongPress,
  children,
}) {
  const [classes, inline] = StyleSheet.resolve(style);
  return (
    <button
      type="button"
      role={role}
      aria-label={name}
      aria-busy={isBusy}
      aria-checked={isChecked}
      aria-selected={isCurrent}
      aria-pressed={selected}
      disabled={disabled}
      className={`view touchable ${whilePressed} ${classes}`}
      style={inline}
      onClick={onPress}
      onPointerDown={event => {
        if (event.button) return;
        onPressIn?.();
        if (onLongPress) awaitHold(event, onLongPress);
      }}
    >
      {children}
    </button>
  );
}
