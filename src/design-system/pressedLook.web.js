// The page dims it with :active. A style function would redraw it at each hover and focus too.
export const withPressedLook = style => style;
