import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { StackProps } from "@/types/navigation";

export function PlayerScreen(_props: StackProps<"Player">) {
  return <Screen header={<ScreenHeader title="Player" back />}>{null}</Screen>;
}
