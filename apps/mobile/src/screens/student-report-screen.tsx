import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { StackProps } from "@/types/navigation";

export function StudentReportScreen(_props: StackProps<"StudentReport">) {
  return <Screen header={<ScreenHeader title="StudentReport" back />}>{null}</Screen>;
}
