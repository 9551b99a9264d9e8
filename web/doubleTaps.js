// A browser changes screens at once, with no slide to absorb the second half of a
// double tap. That half must not press whatever has taken the first one's place.
let tapped = null;

document.addEventListener(
  'click',
  event => {
    const control = event.target.closest('[role]');
    if (event.detail <= 1) tapped = control;
    else if (control !== tapped && !tapped?.checkVisibility())
      event.stopPropagation();
  },
  true,
);
