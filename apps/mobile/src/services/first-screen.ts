/** A hidden tab draws no frames. */
const LONGEST_FRAME_MS = 500;

let painted: Promise<void> | undefined;
let release: (() => void) | undefined;

/** Work that the first screen doesn't need, such as the network's, waits from now until it shows. */
export function holdForFirstScreen(): void {
  painted ??= new Promise((resolve) => (release = resolve));
}

/** Ends the wait once the next frame is on the screen, which is when the one after it begins. */
export function noteFirstScreen(): void {
  const finish = () => {
    release?.();
    painted = release = undefined;
  };
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(finish)));
  setTimeout(finish, LONGEST_FRAME_MS);
}

/** Runs the task at once, unless the app is still starting. */
export const afterFirstScreen = <T>(task: () => Promise<T>): Promise<T> =>
  painted ? painted.then(task) : task();
