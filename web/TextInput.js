import { TextInput as WebTextInput } from 'react-native-web';

/** Selects as it takes focus. The library waits for a timer, and so selects what is typed meanwhile. */
export function TextInput({ selectTextOnFocus, onFocus, ...props }) {
  return (
    <WebTextInput
      {...props}
      onFocus={event => {
        if (selectTextOnFocus) event.target.select();
        onFocus?.(event);
      }}
    />
  );
}
