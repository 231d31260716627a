import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useModalFocus } from "@/hooks/use-modal-focus";
import { useColors } from "@/hooks/use-theme";
import { IconButton } from "./icon-button";
import { AboveKeyboard } from "./keyboard";
import { Text } from "./text";

export interface PanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  kind: "sheet" | "alert";
}

function Panel({ title, onClose, children, kind }: PanelProps) {
  const ref = useModalFocus(onClose);
  return (
    <View
      ref={ref}
      role={kind === "alert" ? "alertdialog" : "dialog"}
      aria-modal
      aria-label={title}
      tabIndex={-1}
      className="shrink rounded-3xl border border-border bg-background"
    >
      <View className="min-h-touch flex-row items-center pl-5 pr-2 pt-2">
        <Text variant="section" heading={2} className="flex-1 py-2.5">
          {title}
        </Text>
        {kind === "sheet" && <IconButton icon="close" label={t`Close`} onPress={onClose} />}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === "web" ? 0 : undefined}
      >
        <View className="gap-3 px-5 pb-5 pt-1">{children}</View>
      </ScrollView>
    </View>
  );
}

export function OpenModal(panel: PanelProps) {
  const { scrim } = useColors();
  const isSheet = panel.kind === "sheet";
  return (
    <Portal>
      <AboveKeyboard>
        <View pointerEvents="box-none" className="flex-1">
          <Modal
            visible
            theme={{ colors: { backdrop: scrim } }}
            onDismiss={panel.onClose}
            overlayAccessibilityLabel={t`Dismiss`}
            style={{
              padding: isSheet ? 8 : 20,
              alignItems: "center",
              justifyContent: isSheet ? "flex-end" : "center",
            }}
            contentContainerStyle={{
              width: "100%",
              maxWidth: isSheet ? 608 : 400,
              maxHeight: "90%",
              shadowOpacity: 0,
            }}
          >
            <Panel {...panel} />
          </Modal>
        </View>
      </AboveKeyboard>
    </Portal>
  );
}
