function swallow(event) {
  event.preventDefault();
  event.stopPropagation();
}

/**
 * Follows a press from its `down` event, giving `onMove` the distance from there.
 * Once a gesture calls `take()`, the press is no longer a click.
 */
export function followPointer(down, { onMove, onEnd }) {
  const [following, taking] = [new AbortController(), new AbortController()];
  const listen = ({ signal }, types, listener) =>
    types.forEach(type =>
      window.addEventListener(type, listener, { capture: true, signal }),
    );
  function stop() {
    following.abort();
    onEnd?.();
  }

  listen(following, ['pointermove'], ({ clientX, clientY }) =>
    onMove(clientX - down.clientX, clientY - down.clientY),
  );
  listen(following, ['pointerup', 'pointercancel', 'pointerdown'], stop);
  return {
    stop,
    take() {
      stop();
      listen(taking, ['click', 'contextmenu'], swallow);
      // The click follows the release at once, if it comes at all.
      listen(taking, ['pointerup', 'pointercancel'], () =>
        setTimeout(() => taking.abort(), 50),
      );
      listen(taking, ['click', 'pointerdown'], () => taking.abort());
    },
  };
}
