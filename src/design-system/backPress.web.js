// Escape stands in for Android's back button.
const listeners = new Set();

document.addEventListener(
  'keydown',
  event => event.key === 'Escape' && [...listeners].at(-1)?.(),
  true,
);

export function onBackPress(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
