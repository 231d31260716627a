/** Two calls close together are chance, not a burst, and neither should wait. */
const DRAWN_AT_ONCE = 2;

/**
 * Runs `draw` at once for a burst's first calls, and after that once a pause for all that came
 * meanwhile. The pause starts when the drawing is over. A throttle's starts before it, so on a
 * device that draws slower than that, each call of a burst would get a drawing of its own.
 */
export function paced(pauseMs: number, draw: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let callsInBurst = 0;
  let wanted = false;

  function drawAndPause() {
    wanted = false;
    clearTimeout(timer);
    timer = setTimeout(() => (timer = setTimeout(endPause, pauseMs)));
    draw();
  }

  function endPause() {
    if (wanted) drawAndPause();
    else callsInBurst = 0;
  }

  function run() {
    if (++callsInBurst <= DRAWN_AT_ONCE) drawAndPause();
    else wanted = true;
  }

  return Object.assign(run, { cancel: () => clearTimeout(timer) });
}
