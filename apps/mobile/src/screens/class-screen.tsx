import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { StackProps } from "@/types/navigation";

export function ClassScreen(_props: StackProps<"Class">) {
  return <Screen header={<ScreenHeader title="Class" back />}>{null}</Screen>;
}
