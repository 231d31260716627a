import fc from "fast-check";
import { z } from "zod";

type Schema = z.core.JSONSchema.JSONSchema;
type Path = (string | number)[];

/** One place in a value, and what to put there. `undefined` leaves the field out. */
interface Spoil {
  path: Path;
  value: unknown;
}

/** Every place gets these, since the two databases differ on them. */
const UNSTORABLE_TEXTS = ["", "a\0b", "\ud800"];
const ODD_DATES = [
  ...["0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00+23:59"],
  "9999-12-31T23:59:59.999999-23:59",
];
/** Each place gets a few. */
const ODD_TEXTS = [
  ...[" ", "\0", "\u202e\n", "😀", "%", "%00", "a/b", "../x", "'; --", "$1", "__proto__"],
  ...["constructor", "null", "today", "overdue", "answer:0", "answer:999999999999999"],
  ...["1e3", "0x10", "Infinity", "x".repeat(3000)],
];
const OF_EVERY_TYPE = [undefined, null, true, -1, 0.5, 2 ** 53, 1e308, [], [[]], {}, { length: 9 }];

/** The values at, and just past, each bound that the schema states. */
function edgesOf(schema: Schema, sound: unknown): unknown[] {
  const { minLength, maxLength, minimum, maximum, minItems, maxItems } = schema;
  const around = (...bounds: (number | undefined)[]) =>
    bounds.flatMap((bound) => (bound === undefined ? [] : [bound - 1, bound, bound + 1]));
  const sizes = (...bounds: (number | undefined)[]) =>
    around(...bounds).filter((size) => size >= 0);
  return [
    ...sizes(minLength, maxLength).map((length) => "a".repeat(length)),
    ...around(minimum, maximum),
    ...sizes(minItems, maxItems).map((length) => Array(length).fill([sound].flat()[0] ?? "a")),
    ...(schema.format?.startsWith("date") ? ODD_DATES : []),
    ...(schema.enum ?? []).flatMap((option) => [option, String(option).toUpperCase()]),
    ...(schema.format === "binary" && sound instanceof Uint8Array
      ? [0, 9, sound.length >> 1].map((length) => sound.subarray(0, length))
      : []),
  ];
}

const childOf = (value: unknown, key: string | number): unknown => Object(value)[key];

/** Every place that the schema describes, optional fields included, with its edge values. */
function placesIn(schema: unknown, sound: unknown, path: Path): { path: Path; edges: unknown[] }[] {
  if (typeof schema !== "object" || schema === null) return [];
  const { anyOf, properties = {}, items } = schema as Schema;
  if (anyOf) return anyOf.flatMap((option) => placesIn(option, sound, path));
  const children = [...Object.entries(properties), [0, items] as const];
  return [
    { path, edges: edgesOf(schema as Schema, sound) },
    ...children.flatMap(([key, child]) => placesIn(child, childOf(sound, key), [...path, key])),
  ];
}

/** For each place in the schema: its edge values, a value of every type, and seeded odd ones. */
export function spoilsFor(schema: z.ZodType, sound: unknown, seed: number): Spoil[] {
  const described = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
  const anything = fc.oneof(
    { arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 4 },
    fc.string({ unit: "binary" }),
    fc.jsonValue({ maxDepth: 3 }),
  );
  return placesIn(described, sound, []).flatMap(({ path, edges }, index) => {
    const generated = fc.sample(anything, { seed: seed + index, numRuns: 5 });
    const values = [...edges, ...OF_EVERY_TYPE, ...UNSTORABLE_TEXTS, ...generated];
    return values.map((value) => ({ path, value }));
  });
}

export function spoilt(sound: unknown, { path: [key, ...rest], value }: Spoil): unknown {
  if (key === undefined) return value;
  const child = spoilt(childOf(sound, key), { path: rest, value });
  return typeof key === "number" ? [child] : { ...Object(sound), [key]: child };
}
