// Takes the place of NativeWind's own list of components that take `className` (see metro.config.js).
// That one loads every list, switch and touchable of React Native before the first element is made.

import { cssInterop } from "nativewind";
import { Pressable, ScrollView, Text, TextInput, View } from "react-native";

for (const component of [Pressable, ScrollView, Text, TextInput, View]) {
  cssInterop(component, { className: "style" });
}
