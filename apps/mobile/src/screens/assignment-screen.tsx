import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { StackProps } from "@/types/navigation";

export function AssignmentScreen(_props: StackProps<"Assignment">) {
  return <Screen header={<ScreenHeader title="Assignment" back />}>{null}</Screen>;
}
