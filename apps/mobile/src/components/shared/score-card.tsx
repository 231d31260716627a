import { useWindowDimensions, View } from "react-native";
import { Confetti } from "@/components/today/celebration";
import { Card } from "@/components/ui/card";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";

/** On a shorter phone, the large ring would push the wrong items out of sight. */
const HEIGHT_FOR_LARGE_RING = 640;

interface ScoreCardProps {
  percent: number;
  /** In the ring. */
  text: string;
  /** What the ring measures, for screen readers. */
  label: string;
  praise: string;
  tally: string;
  celebrate: boolean;
}

export function ScoreCard({ praise, tally, celebrate, ...ring }: ScoreCardProps) {
  const large = useWindowDimensions().height >= HEIGHT_FOR_LARGE_RING;
  const size = large ? 120 : 72;
  const align = large ? "text-center" : "";
  return (
    <Card className={`items-center gap-4 ${large ? "py-6" : "flex-row"}`}>
      <View>
        <ProgressRing {...ring} size={size} />
        {celebrate && ring.percent > 0 && <Confetti radius={size / 2} />}
      </View>
      <View className="max-w-full shrink gap-1">
        <Text variant="heading" className={align}>
          {praise}
        </Text>
        <Text variant="caption" className={align}>
          {tally}
        </Text>
      </View>
    </Card>
  );
}
