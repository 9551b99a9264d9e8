import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../design-system/Card';
import { Text } from '../../design-system/Text';
import { useTextScale } from '../../design-system/textScale';
import { useTheme } from '../../design-system/theme';
import { COLUMN, radius, space } from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { dotBox } from '../../domain/chart/labels';
import { layOutChart, MOST_NAMED } from '../../domain/chart/layout';
import { wordsOf } from '../../i18n';
import { labelTexts, stackSentence } from './chartWords';
import { PlotDrawing } from './PlotDrawing';

const t = wordsOf('chart');

const FONT_SIZE = 12;
// The plot cannot grow sideways, so its words grow less than other text.
const MOST_SCALE = { named: 1.5, heaped: 1.25 };
const EDGE = 6;
const BORDERS = 2;

const styles = StyleSheet.create({
  card: { paddingVertical: EDGE, gap: space.xs },
  placed: { position: 'absolute', textAlign: 'center' },
  words: { pointerEvents: 'none' },
  target: {
    position: 'absolute',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  pressed: { borderRadius: radius.control, opacity: 0.45 },
  centered: { textAlign: 'center' },
  count: { fontSize: 11 },
  axis: { paddingHorizontal: space.sm },
  bands: { flexDirection: 'row', justifyContent: 'space-between' },
});

/** Text at the size that the layout allowed for, whatever the phone would make of it. */
function PlotText({ size, box, style, ...props }) {
  const lineHeight = box?.height ?? Math.ceil(size * 1.25);
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      style={[box && styles.placed, box, { fontSize: size, lineHeight }, style]}
      {...props}
    />
  );
}

/** The words that screen readers get from the dots and the lines below instead. */
function PlotWords({ chart, size, gutter }) {
  const named = chart.isHeaped ? [] : chart.stacks;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.words]}>
      {chart.ticks.map(({ speeds, y }) => (
        <PlotText
          key={y}
          tone="muted"
          size={chart.isHeaped ? FONT_SIZE - 1 : size}
          box={{
            left: -gutter,
            top: y - size,
            width: gutter,
            height: 2 * size,
          }}
        >
          {speeds.join('–')}
        </PlotText>
      ))}
      {chart.gapBoxes.map(({ key, box }) => (
        <PlotText key={key} tone="muted" size={size} box={box}>
          {t('gap')}
        </PlotText>
      ))}
      {named
        .filter(stack => stack.label)
        .map(({ key, label }) => (
          <PlotText key={key} variant="chip" size={size} box={label.box}>
            {label.text}
          </PlotText>
        ))}
      {named
        .filter(stack => stack.discs.length > 1)
        .map(stack => (
          <PlotText
            key={`count ${stack.key}`}
            variant="chip"
            box={dotBox(stack)}
            style={styles.count}
          >
            {stack.discs.length}
          </PlotText>
        ))}
    </View>
  );
}

/** The button over a dot or a heap. A heap's count is written on it. */
function Target({ stack: { discs, dots, target }, size, onOpen }) {
  const { muted } = useTheme();
  return (
    <Touchable
      label={stackSentence(discs)}
      onPress={() => onOpen(discs)}
      style={[styles.target, target]}
    >
      {({ pressed }) => (
        <>
          {pressed && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.pressed,
                { backgroundColor: muted },
              ]}
            />
          )}
          {dots && (
            <PlotText variant="chip" size={size} style={styles.centered}>
              {discs.length}
            </PlotText>
          )}
        </>
      )}
    </Touchable>
  );
}

/** Speed against stability. `onOpen` is given the discs of the dot that was tapped. */
export const Plot = memo(function Plot({ discs, gaps, onOpen }) {
  // A guess until it is measured, so that the first frame is already a chart.
  const guess = Math.min(useWindowDimensions().width, COLUMN) - 2 * space.md;
  const [measured, setMeasured] = useState();
  const isHeaped = discs.length > MOST_NAMED;
  const size =
    FONT_SIZE *
    Math.min(useTextScale(), MOST_SCALE[isHeaped ? 'heaped' : 'named']);
  const gutter = isHeaped ? 40 : size + 16;
  const width = (measured ?? guess) - BORDERS - gutter - EDGE;
  const chart = useMemo(
    () =>
      layOutChart(discs, { gaps, width, fontSize: size, textsOf: labelTexts }),
    [discs, gaps, width, size],
  );
  const isLarge = size > FONT_SIZE && width < 26 * size;
  const inset = { marginLeft: gutter, marginRight: EDGE };

  function measure({ nativeEvent: { layout } }) {
    // A screen that is covered measures nothing.
    if (layout.width)
      setMeasured(layout.width === guess ? undefined : layout.width);
  }

  return (
    <Card
      role="group"
      aria-label={t('title')}
      onLayout={measure}
      style={styles.card}
    >
      <PlotText aria-hidden tone="muted" size={size} style={styles.axis}>
        {t('discs:field.speed')}
      </PlotText>
      <View style={inset}>
        <PlotDrawing chart={chart} />
        <PlotWords chart={chart} size={size} gutter={gutter} />
        {chart.stacks.map(stack => (
          <Target key={stack.key} stack={stack} size={size} onOpen={onOpen} />
        ))}
      </View>
      <View aria-hidden style={[styles.bands, isLarge ? styles.axis : inset]}>
        {chart.bands.map(band => (
          <PlotText
            key={band.stability}
            tone="muted"
            size={size}
            style={!isLarge && [styles.centered, { flexBasis: band.width }]}
          >
            {t(`discs:stability.${band.stability}`)}
          </PlotText>
        ))}
      </View>
    </Card>
  );
});
