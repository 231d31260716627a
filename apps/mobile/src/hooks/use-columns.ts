import { useWindowDimensions } from "react-native";

const NARROWEST_COLUMN = 360;

/** How many phone-wide columns fit side by side at the user's text size. */
export function useColumns(most: number): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.min(most, Math.floor(width / (NARROWEST_COLUMN * fontScale))));
}
