import { useState } from "react";
import {
  Animated,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import type { GridFrameProps } from "./grid-frame-props";

export function GridFrame({ corner, top, side, body, onScroll }: GridFrameProps) {
  const [x] = useState(() => new Animated.Value(0));
  // Driven natively, so that the top keeps up with the body while JavaScript draws new cells.
  const onSideways = Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onScroll({ x: nativeEvent.contentOffset.x }),
  });
  return (
    <View className="flex-1">
      <View className="flex-row">
        {corner}
        <View className="flex-1 flex-row overflow-hidden">
          <Animated.View style={{ transform: [{ translateX: Animated.multiply(x, -1) }] }}>
            {top}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
      >
        <View className="flex-row">
          {side}
          <Animated.ScrollView
            testID="grid-body"
            horizontal
            scrollEventThrottle={16}
            onScroll={onSideways}
          >
            {body}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}
