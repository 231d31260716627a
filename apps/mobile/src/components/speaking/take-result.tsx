import {
  alignWords,
  markExtraWords,
  scoreTake,
  SPEAKING_PASS_SCORE,
  type Sentence,
} from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { SLOW_ICON } from "@/components/audio/clip-button";
import { PlayButton } from "@/components/audio/play-button";
import { MarkedText } from "@/components/shared/marked-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClip, useSlowClip } from "@/hooks/use-clip";
import { useSession } from "@/hooks/use-session";
import { useColors } from "@/hooks/use-theme";
import type { WordSounds } from "@/hooks/use-word-sounds";
import { takeAudioUri } from "@/services/speaking/take-audio";
import type { Take } from "@/types/speaking";
import { PracticeWords } from "./practice-words";

interface TakeResultProps {
  sentence: Sentence;
  take: Take;
  number: number;
  sounds: WordSounds;
}

/** A take from before the server hid obscenities shows only the sentence's own words. */
function heardIn({ recognisedText, recordedAt }: Take, english: string) {
  return markExtraWords(english, recognisedText).map((segment) =>
    segment.marked && !recordedAt ? { text: "…", marked: false } : segment,
  );
}

export function TakeResult({ sentence, take, number, sounds }: TakeResultProps) {
  const { english } = sentence;
  const colors = useColors();
  const userId = useSession().user.id;
  const model = useClip(sentence);
  const slow = useSlowClip(sentence);
  const { score, correct } = scoreTake(english, take.recognisedText);
  const tone = correct ? "done" : "danger";
  const verdict = correct ? t`Well read` : t`Not quite`;
  const words = alignWords(english, take.recognisedText, "speaking").reference.map(
    (word, index) => ({ ...word, index }),
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t`${verdict}. Score ${score}`);
  }, [verdict, score]);

  return (
    <Card edge={colors[tone]} testID="take-result" className="gap-3">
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
          <MarkedText mark="extra" segments={heardIn(take, english)} />
        </View>
      </View>
      <PracticeWords
        title={
          correct
            ? t`Practise these words.`
            : t`Practise these words. ${SPEAKING_PASS_SCORE} or more passes.`
        }
        words={words.filter(({ matched }) => !matched)}
        sounds={sounds}
        testID="missed-words"
      />
      <PracticeWords
        title={t`These counted. Try to say them more clearly.`}
        words={words.filter(({ matched, index }) => matched && take.unclearWords?.includes(index))}
        sounds={sounds}
        testID="unclear-words"
      />
      <View className="gap-1">
        <Text variant="caption">{t`Listen and compare`}</Text>
        <View className="flex-row flex-wrap gap-2">
          <View className="grow basis-24">
            <PlayButton
              narrow
              soundKey={`model ${take.id}`}
              source={model.source}
              label={t`Model`}
            />
          </View>
          <View className="grow basis-24">
            <PlayButton narrow {...slow} icon={SLOW_ICON} label={t`Slow`} />
          </View>
          <View className="grow basis-24">
            <PlayButton
              narrow
              soundKey={take.id}
              source={() => takeAudioUri(userId, take.audioName)}
              label={t`My take`}
            />
          </View>
        </View>
      </View>
    </Card>
  );
}
