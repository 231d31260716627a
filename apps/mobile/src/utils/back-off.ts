/** Doubles with each failure up to a cap, with jitter so that a class does not retry in step. */
export function backOffMs(failures: number, firstMs: number, maxMs: number): number {
  return Math.min(maxMs, firstMs * 2 ** failures) * (0.75 + Math.random() / 4);
}
