import { useNavigation } from "@react-navigation/native";

/** Goes to Assign Homework with a class already chosen. */
export function useOpenAssign(classId: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate("Tabs", { screen: "Assign", params: { classId } }, { pop: true });
}
