import { scoreTake } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { DeliveryPill } from "@/components/recordings/delivery-pill";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDelivery } from "@/hooks/use-delivery";
import { useSession } from "@/hooks/use-session";
import { takeAudioUri } from "@/services/speaking/take-audio";
import type { Take } from "@/types/speaking";

interface TakeRowProps {
  take: Take;
  number: number;
  score: number;
  best: boolean;
  chosen: boolean;
  onChoose: () => void;
}

function TakeRow({ take, number, score, best, chosen, onChoose }: TakeRowProps) {
  const userId = useSession().user.id;
  const delivery = useDelivery(take);
  return (
    <View className={`flex-row items-center pr-1 ${number > 1 ? "border-t border-border" : ""}`}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        onPress={onChoose}
        className="min-h-touch flex-1 flex-row items-center gap-2 rounded-2xl py-1 pl-4 pr-1"
      >
        <Icon
          name={chosen ? "radio-button-on" : "radio-button-off"}
          tone={chosen ? "default" : "secondary"}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label">{t`Take ${number}`}</Text>
          {best && <Pill label={t`Best`} tone="accent" />}
          {delivery && <DeliveryPill {...delivery} />}
          <Text weight="bold" className="ml-auto">
            {score}
          </Text>
        </View>
      </Touchable>
      <PlayButton
        iconOnly
        soundKey={take.id}
        source={() => takeAudioUri(userId, take.audioName)}
        label={t`Play take ${number}`}
      />
    </View>
  );
}

interface TakeListProps {
  english: string;
  takes: Take[];
  bestIndex: number;
  chosenIndex: number;
  onChoose: (index: number) => void;
}

export function TakeList({ english, takes, bestIndex, chosenIndex, onChoose }: TakeListProps) {
  return (
    <Card padded={false}>
      <View role="radiogroup" aria-label={t`Your takes`}>
        {takes.map((take, index) => (
          <TakeRow
            key={take.id}
            take={take}
            number={index + 1}
            score={scoreTake(english, take.recognisedText).score}
            best={takes.length > 1 && index === bestIndex}
            chosen={index === chosenIndex}
            onChoose={() => onChoose(index)}
          />
        ))}
      </View>
    </Card>
  );
}
