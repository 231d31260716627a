import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { TabProps } from "@/types/navigation";

export function ClassesScreen(_props: TabProps<"Classes">) {
  return <Screen header={<ScreenHeader title="Classes" />}>{null}</Screen>;
}
