// Makes the app's elements in the browser. react-native-web's View and Text run a dozen
// hooks each, for refs, layout and touches. Most of ours have only a style, and those
// become the bare element.
import * as react from 'react/jsx-runtime';
import { StyleSheet, Text, View } from 'react-native-web';
import './elements.css';

const BARE_PROPS = new Set([
  'children',
  'style',
  'aria-hidden',
  // These mean nothing to a browser.
  'accessible',
  'allowFontScaling',
  'collapsable',
  'maxFontSizeMultiplier',
]);

// By the props' names and not their values, so that an element never changes kind.
const isBare = props => Object.keys(props).every(name => BARE_PROPS.has(name));

const withShortCut = create => (type, props, key) => {
  const isText = type === Text;
  if (!(isText || type === View) || !isBare(props))
    return create(type, props, key);
  const [classes, style] = StyleSheet.resolve(props.style);
  return create(
    isText ? 'span' : 'div',
    {
      dir: isText ? 'auto' : undefined,
      'aria-hidden': props['aria-hidden'],
      className: `${isText ? 'text' : 'view'} ${classes}`,
      style,
      children: props.children,
    },
    key,
  );
};

export const { Fragment } = react;
export const jsx = withShortCut(react.jsx);
export const jsxs = withShortCut(react.jsxs);
