export const AS_PUSHED = {};

// Not the system's modal presentation, which would cover our sheets and toasts on iOS.
export const AS_MODAL = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};

export { Fragment as Coverable } from 'react';
