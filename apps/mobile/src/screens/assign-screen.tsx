import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { TabProps } from "@/types/navigation";

export function AssignScreen(_props: TabProps<"Assign">) {
  return <Screen header={<ScreenHeader title="Assign" />}>{null}</Screen>;
}
