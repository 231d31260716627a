import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useToastStore, type ToastTone } from "@/stores/toast-store";
import type { IconName } from "@/types/icon";

const ICONS: Record<ToastTone, IconName> = {
  done: "checkmark-circle",
  info: "information-circle",
  danger: "alert-circle",
};

/** Clears the tab bar or a screen's footer. */
const LIFT = 88;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="status"
      pointerEvents={toast?.onUndo ? "box-none" : "none"}
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + LIFT }}
    >
      {toast && (
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-2 rounded-2xl border border-outline bg-chip px-4 py-3">
          <View className="max-w-full flex-row items-center gap-2">
            <Icon name={ICONS[toast.tone]} tone={toast.tone} />
            <Text variant="label" className="min-w-0 shrink">
              {toast.message}
            </Text>
          </View>
          {toast.onUndo && (
            <Touchable
              onPress={toast.onUndo}
              className="-my-3 -mr-3 min-h-touch min-w-touch items-center justify-center rounded-xl px-3"
            >
              <Text variant="label" weight="bold" className="underline">
                {t`Undo`}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}
