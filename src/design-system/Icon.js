import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from './theme';

/** Hidden from screen readers, which would read out its glyph. */
export function Icon({ name, size = 22, tone = 'text', color, style }) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? theme[tone]}
      style={style}
    />
  );
}
