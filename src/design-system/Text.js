import { Text as NativeText } from 'react-native';
import { fontSize } from './textScale';
import { makeStyles } from './theme';
import { typeScale } from './tokens';

/** A variant of the type scale as a style, for stylesheets. */
export function font(variant) {
  const [fontFamily, size, lineHeight] = typeScale[variant];
  return {
    fontFamily,
    fontSize: fontSize(size),
    lineHeight: fontSize(lineHeight),
  };
}

export const tabular = { fontVariant: ['tabular-nums'] };

const useStyles = makeStyles(theme => ({
  ...Object.fromEntries(
    Object.keys(typeScale).map(variant => [variant, font(variant)]),
  ),
  ...Object.fromEntries(
    Object.entries(theme)
      .filter(([, color]) => typeof color === 'string')
      .map(([tone, color]) => [`${tone}Tone`, { color }]),
  ),
}));

/** `tone` names a color of the theme. */
export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], styles[`${tone}Tone`], style]}
      {...props}
    />
  );
}

export function Heading({ level = 1, ...props }) {
  return <Text role="heading" aria-level={level} {...props} />;
}
