import type { Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useChange } from "@/hooks/use-change";

/** Gives one student full marks for a sentence that the teacher has heard, or takes them back. */
export function PassButton({ recording }: { recording: Recording }) {
  const { id, passed, studentName } = recording;
  const { send, busy, error } = useChange();
  const route = passed ? "DELETE /recordings/:id/pass" : "PUT /recordings/:id/pass";
  return (
    <>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
        {passed && <Pill tone="done" icon="checkmark" label={t`Passed with 100`} />}
        <Button
          compact
          variant={passed ? "plain" : "secondary"}
          icon={passed ? undefined : "ribbon-outline"}
          label={passed ? t`Undo` : t`Pass this sentence`}
          accessibilityLabel={
            passed ? t`Undo the pass for ${studentName}` : t`Pass this sentence for ${studentName}`
          }
          busy={busy}
          onPress={() => send((api) => api.call(route, { params: { id } }))}
          className="max-w-full"
        />
      </View>
      {error && (
        <Text role="alert" variant="caption" tone="danger" className="w-full">
          {error}
        </Text>
      )}
    </>
  );
}
