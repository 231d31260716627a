/**
 * Runs `draw` at once, and once more after a pause for all the calls that came meanwhile. The pause
 * starts when the drawing is over. A throttle's starts before it, so on a device that draws slower
 * than that, each call of a burst would get a drawing of its own.
 */
export function paced(pauseMs: number, draw: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;

  function run() {
    wanted = timer !== undefined;
    if (wanted) return;
    timer = setTimeout(() => (timer = setTimeout(endPause, pauseMs)));
    draw();
  }

  function endPause() {
    timer = undefined;
    if (wanted) run();
  }

  return Object.assign(run, { cancel: () => clearTimeout(timer) });
}
