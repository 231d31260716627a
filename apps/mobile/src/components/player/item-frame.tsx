import { createContext, use, type ReactNode } from "react";
import { Screen } from "@/components/ui/screen";

/** The player's header, which every item's view shows above itself. */
export const PlayerHeaderContext = createContext<ReactNode>(null);

interface ItemFrameProps {
  children: ReactNode;
  /** The item's buttons. They stay above the keyboard. */
  footer?: ReactNode;
}

export function ItemFrame(props: ItemFrameProps) {
  return <Screen header={use(PlayerHeaderContext)} {...props} />;
}
