const DRAG_THRESHOLD_PX = 10;

/** On a phone a swipe cancels the press under it. A browser ends a mouse drag with a click. */
export function suppressClickAfterDrag(): void {
  let pressX = 0;
  window.addEventListener(
    'pointerdown',
    event => (pressX = event.clientX),
    true,
  );
  window.addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click from the keyboard.
      if (
        event.detail > 0 &&
        Math.abs(event.clientX - pressX) > DRAG_THRESHOLD_PX
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}
