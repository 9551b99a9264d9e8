import { useLayoutEffect } from 'react';

// A row that has not changed is then not painted again.
const CONTAINED = { display: 'flex', contain: 'content' };

/** The list needs only a cell's size. The usual onLayout also walks every ancestor for its place. */
export function ListCell({ ref, onLayout, style, children }) {
  useLayoutEffect(() => {
    let timer;
    const observer = new ResizeObserver(([{ contentRect: layout }]) => {
      clearTimeout(timer);
      if (layout.height)
        timer = setTimeout(onLayout, 0, { nativeEvent: { layout } });
    });
    observer.observe(ref.current);
    return () => {
      observer.disconnect();
      // The list throws on news of a row that it no longer has.
      clearTimeout(timer);
    };
  }, [ref, onLayout]);
  return (
    <div ref={ref} style={{ ...style, ...CONTAINED }}>
      {children}
    </div>
  );
}
