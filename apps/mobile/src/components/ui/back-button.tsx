import { useNavigation } from "@react-navigation/native";
import { common } from "@/constants/wording/common";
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
      label={common.back}
      onPress={onPress ?? (() => navigation.goBack())}
      className={className}
    />
  );
}
