import fc from "fast-check";
import { distinctClassColors } from "./class-colors";

test("no two classes share a colour, in whatever order they come", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid(), { maxLength: 40, size: "max" }), (ids) => {
      const colors = distinctClassColors(ids);
      expect(new Set(colors.values()).size).toBe(ids.length);
      expect(distinctClassColors([...ids].reverse())).toEqual(colors);
    }),
    { seed: 20270310 },
  );
});
