import { useEffect, useRef, useState } from 'react';

/** With large text the screen scrolls, and `isRolled` brings the tray into view. */
export function useTrayInView(isRolled) {
  const scroller = useRef(null);
  const content = useRef(null);
  const tray = useRef(null);
  const [room, setRoom] = useState(0);

  useEffect(() => {
    if (isRolled)
      tray.current.measureLayout(content.current, (x, y, width, height) =>
        scroller.current?.scrollTo({ y: Math.max(0, y + height - room) }),
      );
  }, [isRolled, room]);

  const onLayout = event => setRoom(event.nativeEvent.layout.height);
  return { scroller, content, tray, onLayout };
}
