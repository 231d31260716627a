import type { Span } from "./words";

/** A piece of a sentence. The pieces, joined, give the sentence as it was written. */
export interface Segment {
  text: string;
  marked: boolean;
}

/** Cuts text around the spans, which must be in order. */
export function markSpans(text: string, spans: Span[]): Segment[] {
  const segments = spans.flatMap(({ start, end }, index) => [
    { text: text.slice(spans[index - 1]?.end ?? 0, start), marked: false },
    { text: text.slice(start, end), marked: true },
  ]);
  const tail = { text: text.slice(spans.at(-1)?.end ?? 0), marked: false };
  return [...segments, tail].filter((segment) => segment.text !== "");
}
