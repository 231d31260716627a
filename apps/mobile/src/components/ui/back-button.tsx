import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { IconButton } from "./icon-button";

interface BackButtonProps {
  /** Without it, the button goes back one screen. */
  onPress?: () => void;
  className: string;
}

export function BackButton({ onPress, className }: BackButtonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      size={24}
      tone="default"
      label={t`Back`}
      onPress={onPress ?? (() => navigation.goBack())}
      className={className}
    />
  );
}
