import { hasWords, isTypedAnswer, type JudgedAnswer } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useJudge } from "@/hooks/use-judge";
import { quoteAnswer } from "@/utils/classes/quote-answer";

interface AcceptButtonProps extends JudgedAnswer {
  assignmentIds: string[];
  /** For a line that the answer shares with it. */
  short?: boolean;
  className?: string;
}

/** Goes beside any wrong answer, and shows nothing where that is not typed words. */
export function AcceptButton(props: AcceptButtonProps) {
  return isTypedAnswer(props) && hasWords(props.answer) && <Accept {...props} />;
}

function Accept({ assignmentIds, short, className = "", ...judged }: AcceptButtonProps) {
  const { onPress, busy, disabled } = useJudge("accepted", judged, assignmentIds);
  const answer = quoteAnswer(judged.activityType, judged.answer);
  return (
    <Touchable
      aria-label={t`Accept this answer: ${answer}`}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={onPress}
      className={`min-h-touch min-w-touch max-w-full justify-center rounded-full web:transition-opacity ${className}`}
    >
      <View className="flex-row items-center gap-1 rounded-full border border-outline px-3 py-1.5">
        <Icon name="checkmark" size={14} />
        <Text variant="small" weight="semibold" tone="default" className="shrink">
          {short ? t`Accept` : t`Accept this answer`}
        </Text>
      </View>
    </Touchable>
  );
}
