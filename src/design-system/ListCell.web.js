import { useEffect } from 'react';
import { View } from 'react-native';

/** The list needs only a cell's size. The usual onLayout also walks every ancestor for its place. */
export function ListCell({ ref, onLayout, style, children }) {
  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height)
        setTimeout(onLayout, 0, { nativeEvent: { layout: contentRect } });
    });
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref, onLayout]);
  return (
    <View ref={ref} style={style}>
      {children}
    </View>
  );
}
