import type { Span } from "./words";

/** A piece of a sentence. The pieces, joined, give the sentence as it was written. */
export interface Segment {
  text: string;
  marked: boolean;
}

/** Cuts text around the spans, which must be in order. Where two overlap, the first has it. */
export function markSpans(text: string, spans: Span[]): Segment[] {
  const segments: Segment[] = [];
  let cut = 0;
  const cutAt = (end: number, marked: boolean) => {
    if (end <= cut) return;
    segments.push({ text: text.slice(cut, end), marked });
    cut = end;
  };
  for (const { start, end } of spans) {
    cutAt(start, false);
    cutAt(end, true);
  }
  cutAt(text.length, false);
  return segments;
}
