import { CLASS_PASTELS, classColor } from "@/constants/theme";

/** From yellow-green to violet. Red and amber mean overdue and due. */
const HUES = { first: 70, span: 220 };
/** Steps of this share of the span never repeat, and stay as far apart as they can. */
const GOLDEN_STEP = 0.618034;

/** Paler than the theme's pastels, for a teacher who has more classes than there are of those. */
const sparePastel = (index: number) =>
  `hsl(${Math.round(HUES.first + ((index * GOLDEN_STEP) % 1) * HUES.span)}, 55%, 76%)`;

/** A colour of its own for each class. Each keeps its usual one unless another class has that. */
export function distinctClassColors(classIds: string[]): Map<string, string> {
  const sorted = [...classIds].sort();
  const colors = new Map<string, string>();
  const isFree = (color: string) => ![...colors.values()].includes(color);
  for (const id of sorted) if (isFree(classColor(id))) colors.set(id, classColor(id));
  for (const id of sorted) {
    if (!colors.has(id)) colors.set(id, CLASS_PASTELS.find(isFree) ?? sparePastel(colors.size));
  }
  return colors;
}
