import { classColor, palettes } from "./theme";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [low, high] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const MEANINGS = ["accent", "done", "warning", "danger", "info"];
const INKS = ["foreground", "secondary", ...MEANINGS.map((meaning) => `${meaning}-ink`)];
const GROUNDS = ["background", "card", "chip", ...MEANINGS.map((meaning) => `${meaning}-tint`)];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ["on-bright", "accent"],
  ["on-dark", "button-top"],
  ["on-dark", "button-bottom"],
];

test.each(Object.entries(palettes))(
  "in %s, all text has AA contrast on every ground",
  (_, colors) => {
    expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  },
);

test("classes spread over the pastels, and an icon can be read on each", () => {
  const pastels = new Set(Array.from({ length: 50 }, (_, index) => classColor(`class-${index}`)));
  expect(pastels.size).toBeGreaterThan(5);
  for (const pastel of pastels)
    expect(contrast(pastel, palettes.light["on-bright"])).toBeGreaterThan(4.5);
});
