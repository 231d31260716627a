import { sumOf } from "./collections";

export function roundedPercent(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((part * 100) / whole);
}

/** Rounded down, so that 100 means finished. Null when there is nothing to do. */
export function completionPercent(done: number, total: number): number | null {
  return total === 0 ? null : Math.floor((done * 100) / total);
}

export function roundedMean(scores: readonly number[]): number | null {
  return scores.length === 0 ? null : Math.round(sumOf(scores, (score) => score) / scores.length);
}
