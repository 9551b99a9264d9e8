export const OPTIONS = {
  pushed: {},
  // Not the system's modal presentation, which would cover our sheets and toasts on iOS.
  modal: {
    animation: 'slide_from_bottom',
    animationDuration: 250,
    gestureEnabled: false,
  },
};

export { Fragment as Coverable } from 'react';
