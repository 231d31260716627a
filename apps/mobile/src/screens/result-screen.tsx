import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { StackProps } from "@/types/navigation";

export function ResultScreen(_props: StackProps<"Result">) {
  return <Screen header={<ScreenHeader title="Result" back />}>{null}</Screen>;
}
