import { markExtraWords, scoreTake } from "@english-homework/core";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { MarkedText } from "@/components/shared/marked-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { speaking } from "@/constants/wording/speaking";
import { useColors } from "@/hooks/use-theme";
import type { Take } from "@/types/speaking";

interface TakeResultProps {
  english: string;
  take: Take;
  number: number;
}

export function TakeResult({ english, take, number }: TakeResultProps) {
  const colors = useColors();
  const { score, correct } = scoreTake(english, take.recognisedText);
  const tone = correct ? "done" : "danger";
  const verdict = correct ? speaking.passed : speaking.notPassed;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${verdict}. ${speaking.score(score)}`);
  }, [verdict, score]);

  return (
    <Card edge={colors[tone]} testID="take-result">
      <View role="alert" className="gap-2">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Icon name={correct ? "checkmark-circle" : "close-circle"} size={22} tone={tone} />
          <Text variant="section" tone={tone} className="grow">
            {verdict}
          </Text>
          <Text variant="section">{speaking.score(score)}</Text>
        </View>
        <View>
          <Text variant="caption">{speaking.heard(number)}</Text>
          <MarkedText segments={markExtraWords(english, take.recognisedText)} />
        </View>
        {score < 100 && <Text variant="caption">{speaking.advice}</Text>}
      </View>
    </Card>
  );
}
