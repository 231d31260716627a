import type { QuotedItem } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@/components/ui/icon-button";

interface FixButtonProps {
  item: QuotedItem;
  /** Any of the teacher's assignments that holds the item. */
  assignmentId: string;
}

export function FixButton({ item: { id: itemId, english }, assignmentId }: FixButtonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="build-outline"
      label={t`Fix the textbook: ${english}`}
      onPress={() => navigation.navigate("FixItem", { assignmentId, itemId })}
      className="-my-3 -mr-3.5"
    />
  );
}
