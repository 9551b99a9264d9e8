import { useContext, useState } from 'react';
import { TextInput } from 'react-native';
import { RevealContext } from './Page';
import { font } from './Text';
import { makeStyles, useTheme } from './theme';
import { radius } from './tokens';

const useStyles = makeStyles(theme => ({
  input: {
    ...font('body'),
    // A line height pushes the text of a one-line field off center on iOS.
    lineHeight: undefined,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 10,
    color: theme.text,
    backgroundColor: theme.surface,
    borderColor: theme.line,
    borderWidth: 1,
    borderRadius: radius.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    outlineOffset: -2,
  },
  // In a browser, `fieldSizing` grows the box with its text, as a phone does.
  multiline: {
    minHeight: 92,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
  // A phone grows the box with its text, which would take the caret under the keyboard.
  typing: { maxHeight: 180 },
  focused: { outlineWidth: 2, outlineColor: theme.accent },
  invalid: { borderColor: theme.danger, outlineColor: theme.danger },
}));

/** The bare box that every field types into. */
export function Input({ label, invalid, style, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const revealFocused = useContext(RevealContext);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      maxFontSizeMultiplier={2}
      placeholderTextColor={theme.muted}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      autoComplete="off"
      onFocus={() => {
        setFocused(true);
        revealFocused?.();
        onFocus?.();
      }}
      onBlur={() => {
        setFocused(false);
        onBlur?.();
      }}
      onLayout={props.multiline && (() => focused && revealFocused?.())}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        props.multiline && focused && styles.typing,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}
