import { plural } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useRecordingCounts } from "@/hooks/use-recording-counts";

export function CommentsRow() {
  const navigation = useNavigation();
  const comments = useRecordingCounts().newCommentIds.length;
  if (comments === 0) return null;
  return (
    <Card
      padded={false}
      onPress={() => navigation.navigate("Tabs", { screen: "Recordings" })}
      className="min-h-control flex-row items-center gap-2.5 px-4 py-3"
    >
      <Icon name="chatbubble-ellipses-outline" tone="info" />
      <Text variant="label" weight="semibold" className="flex-1">
        {plural(comments, {
          one: "# new comment from your teacher",
          other: "# new comments from your teacher",
        })}
      </Text>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Card>
  );
}
