import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { TabProps } from "@/types/navigation";

export function RecordingsScreen(_props: TabProps<"Recordings">) {
  return <Screen header={<ScreenHeader title="Recordings" />}>{null}</Screen>;
}
