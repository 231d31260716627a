import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { TabProps } from "@/types/navigation";

export function ReviewScreen(_props: TabProps<"Review">) {
  return <Screen header={<ScreenHeader title="Review" />}>{null}</Screen>;
}
