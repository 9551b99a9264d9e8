import { memo } from 'react';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import tinycolor from 'tinycolor2';
import { SHADOW_LAYERS, TONES, pictureOf } from '../../domain/dice/picture';
import { GRAIN } from '../../domain/dice/view';
import { poseIn } from './useDie';

// The die is an object, the same in every theme: ivory, with black and orange ink.
const IVORY = { shade: '#9B9AA2', light: '#FFFFFC' };
const INK = { plain: '#16181D', accent: '#C2410C' };

const BODY = Array.from({ length: TONES.length + 1 }, (_, tone) =>
  tinycolor
    .mix(IVORY.shade, IVORY.light, 100 * (tone / TONES.length) ** 0.85)
    .toHexString(),
);
const SHADOW = Array.from({ length: SHADOW_LAYERS }, (_, layer) => layer);

const AnimatedPath = Animated.createAnimatedComponent(Path);

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});

function Layer({ picture, part, index, ...paint }) {
  const outline = useAnimatedProps(() => ({
    d: picture.get()[part][index] || 'M0 0',
  }));
  return <AnimatedPath animatedProps={outline} {...paint} />;
}

/** The die and its shadow, over a tray. It is redrawn on the UI thread, with no render. */
export const DiePicture = memo(({ die, view, markings, corner }) => {
  const { tray, scale, rim, canvas } = view;
  const { opacity } = die;
  const picture = useDerivedValue(() => pictureOf(poseIn(die, tray), markings));
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const points = scale / GRAIN;
  const place = {
    left: (canvas.x - rim.x) * points,
    top: (canvas.y - rim.y) * points,
  };

  return (
    <Animated.View style={[styles.canvas, place, fade]}>
      <Svg
        width={canvas.width * points}
        height={canvas.height * points}
        viewBox={`${canvas.x} ${canvas.y} ${canvas.width} ${canvas.height}`}
      >
        <Defs>
          <ClipPath id="rim">
            <Rect {...rim} rx={corner / points} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#rim)">
          {SHADOW.map(layer => (
            <Layer
              key={layer}
              picture={picture}
              part="shadow"
              index={layer}
              fill="black"
              fillOpacity={0.04}
            />
          ))}
        </G>
        {BODY.map((color, tone) => (
          <Layer
            key={color}
            picture={picture}
            part="body"
            index={tone}
            fill={color}
          />
        ))}
        <Layer picture={picture} part="inks" index={0} fill={INK.plain} />
        <Layer
          picture={picture}
          part="inks"
          index={1}
          fill={INK.accent}
          fillRule="evenodd"
        />
      </Svg>
    </Animated.View>
  );
});
