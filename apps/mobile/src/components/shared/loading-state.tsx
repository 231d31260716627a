import { View } from "react-native";
import { Spinner } from "@/components/ui/spinner";

export function LoadingState() {
  return (
    <View className="items-center py-16">
      <Spinner size="large" />
    </View>
  );
}
