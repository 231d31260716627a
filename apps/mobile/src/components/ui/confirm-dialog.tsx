import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Banner } from "./banner";
import { Button } from "./button";
import { ModalFrame } from "./modal-frame";
import { Text } from "./text";

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
}

/** Asks before something destructive. Notices are toasts. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  busy,
  error,
}: ConfirmDialogProps) {
  return (
    <ModalFrame kind="alert" visible={visible} title={title} onClose={onCancel}>
      <Text tone="secondary">{message}</Text>
      {error ? <Banner tone="danger" message={error} /> : null}
      <View className="mt-2 gap-2">
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} busy={busy} />
        <Button variant="secondary" label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
      </View>
    </ModalFrame>
  );
}
