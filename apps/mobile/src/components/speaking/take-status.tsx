import { scoreTake, SPEAKING_TAKES, TAKE_LIMIT_MS } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { Take } from "@/types/speaking";

const LIMIT_SECONDS = TAKE_LIMIT_MS / 1000;

function Countdown() {
  const [left, setLeft] = useState(LIMIT_SECONDS);
  useEffect(() => {
    const timer = setInterval(() => setLeft((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);
  // Not a live region: a screen reader's voice would be recorded.
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="ellipse" size={10} tone="danger" />
      <Text variant="label" weight="semibold" tone="danger">
        {t`Speak now`}
      </Text>
      <ProgressBar value={left} max={LIMIT_SECONDS} tone="danger" className="flex-1" />
      <Text variant="caption" className="min-w-14 text-right">
        {t`${{ seconds: left }} s left`}
      </Text>
    </View>
  );
}

interface TakeStatusProps {
  recording: boolean;
  english: string;
  takes: Take[];
}

/** The line above the record button. On a small phone, the result itself may be out of view. */
export function TakeStatus({ recording, english, takes }: TakeStatusProps) {
  const lastTake = takes.at(-1);
  const last = lastTake && scoreTake(english, lastTake.recognisedText);
  return (
    <View className="min-h-6 justify-center">
      {recording ? (
        <Countdown />
      ) : (
        <View className="flex-row flex-wrap justify-center gap-x-3">
          {last && (
            <Text variant="caption" weight="semibold" tone={last.correct ? "done" : "danger"}>
              {t`Last take: ${{ score: last.score }}`}
            </Text>
          )}
          <Text variant="caption" className="max-w-full text-center">
            {last
              ? t`${{ used: takes.length }} of ${SPEAKING_TAKES} takes used`
              : t`You have ${SPEAKING_TAKES} takes, and your best one counts.`}
          </Text>
        </View>
      )}
    </View>
  );
}
