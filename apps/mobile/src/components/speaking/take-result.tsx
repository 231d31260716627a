import { markExtraWords, scoreTake, SPEAKING_PASS_SCORE } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { MarkedText } from "@/components/shared/marked-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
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
  const verdict = correct ? t`Well read` : t`Not quite`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t`${verdict}. Score ${score}`);
  }, [verdict, score]);

  return (
    <Card edge={colors[tone]} testID="take-result">
      <View role="alert" className="gap-2">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Icon name={correct ? "checkmark-circle" : "close-circle"} size={22} tone={tone} />
          <Text variant="section" tone={tone} className="grow">
            {verdict}
          </Text>
          <Text variant="section">{t`Score ${score}`}</Text>
        </View>
        <View>
          <Text variant="caption">{t`In take ${number} we heard`}</Text>
          <MarkedText segments={markExtraWords(english, take.recognisedText)} />
        </View>
        {score < 100 && (
          <Text variant="caption">{t`Practise the words underlined above. ${SPEAKING_PASS_SCORE} or more passes.`}</Text>
        )}
      </View>
    </Card>
  );
}
