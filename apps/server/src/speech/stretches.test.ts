import fc from "fast-check";
import { expect, test } from "vitest";
import { stretchesOf } from "./stretches";

const quiet = (frames) => Array(frames).fill(0);
const speech = (frames) => Array(frames).fill(1);

test("a click is not speech", () => {
  expect(stretchesOf([...quiet(20), ...speech(2), ...quiet(20)])).toEqual([]);
});

test("a sound that only resembles speech is not speech", () => {
  expect(stretchesOf([...quiet(20), 0.6, 0.74, 0.7, 0.55, ...quiet(20)])).toEqual([]);
});

test("a short take stays whole, less its outer silence", () => {
  const frames = [...quiet(50), ...speech(40), ...quiet(60), ...speech(40), ...quiet(300)];
  expect(stretchesOf(frames)).toEqual([{ start: 34, end: 206 }]);
});

test("a long take is cut at its longest pause", () => {
  const frames = [...speech(90), ...quiet(4), ...speech(90), ...quiet(20), ...speech(90)];
  expect(stretchesOf(frames)).toEqual([
    { start: 0, end: 194 },
    { start: 194, end: 294 },
  ]);
});

test("stretches are in order, at most 12 s long, and leave out no speech", () => {
  const turns = fc.array(fc.tuple(fc.nat(100), fc.integer({ min: 3, max: 800 })), { maxLength: 6 });
  const property = fc.property(turns, (lengths) => {
    const frames = lengths.flatMap(([pause, talk]) => [...quiet(pause), ...speech(talk)]);
    const stretches = stretchesOf(frames);
    const edges = stretches.flatMap(({ start, end }) => [start, end]);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    expect(stretches.filter(({ start, end }) => end - start > 375)).toEqual([]);
    const kept = stretches.flatMap(({ start, end }) => frames.slice(start, end));
    expect(kept.filter(Boolean).length).toBe(frames.filter(Boolean).length);
  });
  fc.assert(property, { seed: 1 });
});
