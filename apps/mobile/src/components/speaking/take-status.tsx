import { scoreTake, TAKE_LIMIT_MS } from "@english-homework/core";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { speaking } from "@/constants/wording/speaking";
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
        {speaking.speakNow}
      </Text>
      <ProgressBar value={left} max={LIMIT_SECONDS} tone="danger" className="flex-1" />
      <Text variant="caption" className="min-w-14 text-right">
        {speaking.secondsLeft(left)}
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
              {speaking.lastTake(last.score)}
            </Text>
          )}
          <Text variant="caption" className="max-w-full text-center">
            {last ? speaking.takesUsed(takes.length) : speaking.hint}
          </Text>
        </View>
      )}
    </View>
  );
}
