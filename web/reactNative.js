// What `react-native` means in the browser: react-native-web, with a short cut.
// Its View and Text run a dozen hooks each, for refs, layout and touches. Most of ours
// have only a style, and those are drawn here as the bare element.
import {
  StyleSheet,
  Text as FullText,
  View as FullView,
} from 'react-native-web';
import './reactNative.css';

export * from 'react-native-web';
export { TextInput } from './TextInput';

const BARE_PROPS = new Set([
  'children',
  'style',
  'aria-hidden',
  // These mean nothing to a browser.
  'allowFontScaling',
  'collapsable',
  'maxFontSizeMultiplier',
]);

// By the props' names and not their values, so that an element never changes kind.
const withShortCut = (Full, Tag, baseClass, dir) =>
  function Element(props) {
    if (!Object.keys(props).every(name => BARE_PROPS.has(name)))
      return <Full {...props} />;
    const { children, style, 'aria-hidden': isHidden } = props;
    const [classes, inline] = StyleSheet.resolve(style);
    return (
      <Tag
        dir={dir}
        aria-hidden={isHidden}
        className={`${baseClass} ${classes}`}
        style={inline}
      >
        {children}
      </Tag>
    );
  };

export const View = withShortCut(FullView, 'div', 'view');
export const Text = withShortCut(FullText, 'span', 'text', 'auto');
