import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMistakes } from "@/hooks/use-mistakes";

/** Offers the review. Why it can't be fetched is left for the list beneath to say. */
export function MistakesCard() {
  const navigation = useNavigation();
  const mistakes = useMistakes().data?.length;
  if (mistakes === undefined) return null;
  return (
    <Card className="gap-3" testID="mistakes">
      <View className="flex-row items-center gap-3">
        <View className={`rounded-full p-2.5 ${mistakes > 0 ? "bg-info-tint" : "bg-done-tint"}`}>
          <Icon
            name={mistakes > 0 ? "bulb-outline" : "checkmark"}
            tone={mistakes > 0 ? "info" : "done"}
          />
        </View>
        <View className="flex-1">
          <Text variant="cardTitle" heading={2}>
            {plural(mistakes, {
              0: "No mistakes to review",
              one: "# question to try again",
              other: "# questions to try again",
            })}
          </Text>
          {mistakes > 0 && <Text variant="caption">{t`Practice does not change your score.`}</Text>}
        </View>
      </View>
      {mistakes > 0 && (
        <Button
          icon="repeat"
          label={t`Review my mistakes`}
          onPress={() => navigation.navigate("Mistakes")}
        />
      )}
    </Card>
  );
}
