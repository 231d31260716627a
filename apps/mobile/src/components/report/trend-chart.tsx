import type { TrendPoint } from "@english-homework/core";
import { View } from "react-native";
import { Circle, G } from "react-native-svg";
import { Grid, LineChart } from "react-native-svg-charts";
import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/use-theme";

const HEIGHT = 160;
const INSET = { top: 8, bottom: 8, left: 6, right: 6 };
const AXIS = [100, 50, 0];
/** Beyond this many, dots would hide the line. */
const MOST_DOTS = 40;

interface DotsProps {
  scores: number[];
  color: string;
  /** The chart's scales, which it adds to each of its children. */
  x?: (index: number) => number;
  y?: (score: number) => number;
}

function Dots({ scores, color, x, y }: DotsProps) {
  const first = scores.length > MOST_DOTS ? scores.length - 1 : 0;
  return (
    <G>
      {scores.slice(first).map((score, index) => (
        <Circle key={index} cx={x?.(first + index)} cy={y?.(score)} r={3.5} fill={color} />
      ))}
    </G>
  );
}

export function TrendChart({ points }: { points: TrendPoint[] }) {
  const colors = useColors();
  const scores = points.map((point) => point.score);
  // One point has no width to be spread over, so it is set in the middle.
  const span = scores.length === 1 ? { xMin: -1, xMax: 1 } : {};
  return (
    <View className="flex-row gap-2">
      <View className="items-end justify-between">
        {AXIS.map((score) => (
          <Text key={score} variant="small" allowFontScaling={false}>
            {score}
          </Text>
        ))}
      </View>
      <LineChart
        data={scores}
        {...span}
        yMin={0}
        yMax={100}
        numberOfTicks={AXIS.length - 1}
        contentInset={INSET}
        svg={{
          stroke: colors.info,
          strokeWidth: scores.length > MOST_DOTS ? 1.25 : 2,
          strokeLinejoin: "round",
        }}
        style={{ flex: 1, height: HEIGHT }}
      >
        <Grid direction="HORIZONTAL" belowChart svg={{ stroke: colors.track }} />
        <Dots scores={scores} color={colors.info} />
      </LineChart>
    </View>
  );
}
