import { useWindowDimensions } from "react-native";

/** The user's text size, as a multiple of the usual one. */
export const useTextScale = () => useWindowDimensions().fontScale;
