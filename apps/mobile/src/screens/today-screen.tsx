import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { TabProps } from "@/types/navigation";

export function TodayScreen(_props: TabProps<"Today">) {
  return <Screen header={<ScreenHeader title="Today" />}>{null}</Screen>;
}
