import { memo } from 'react';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import tinycolor from 'tinycolor2';
import { GRAIN } from '../../domain/dice/view';

const darker = (color, percent) =>
  tinycolor.mix(color, '#050A18', percent).toHexString();

/** The tray's walls, and its floor with a pool of light on it. */
export const TrayFloor = memo(
  ({ view: { scale, rim, floor }, corner, color, edge }) => {
    const points = scale / GRAIN;
    const isDark = tinycolor(color).isDark();
    const shade = amount => darker(color, amount * (isDark ? 3 : 1));

    return (
      <Svg
        width={rim.width * points}
        height={rim.height * points}
        viewBox={`${rim.x} ${rim.y} ${rim.width} ${rim.height}`}
      >
        <Defs>
          <LinearGradient id="walls" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={shade(7)} />
            <Stop
              offset={(floor.y - rim.y) / rim.height}
              stopColor={shade(17)}
            />
            <Stop offset="1" stopColor={shade(11)} />
          </LinearGradient>
          <RadialGradient id="floor" cx="50%" cy="52%" r="75%">
            <Stop offset="0" stopColor={shade(3)} />
            <Stop offset="1" stopColor={shade(10)} />
          </RadialGradient>
        </Defs>
        <Rect
          x={rim.x + 0.5 / points}
          y={rim.y + 0.5 / points}
          width={rim.width - 1 / points}
          height={rim.height - 1 / points}
          rx={corner / points}
          fill="url(#walls)"
          stroke={edge}
          strokeWidth={1 / points}
        />
        <Rect {...floor} rx={corner / 2 / points} fill="url(#floor)" />
      </Svg>
    );
  },
);
