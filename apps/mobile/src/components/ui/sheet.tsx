import type { ReactNode } from "react";
import { ModalFrame } from "./modal-frame";
import { Row, RowGroup } from "./row-group";

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** A panel at the foot of the screen. Its content scrolls. */
export function Sheet(props: SheetProps & { children: ReactNode }) {
  return <ModalFrame kind="sheet" {...props} />;
}

interface MenuItem {
  label: string;
  onPress: () => void;
  detail?: string;
  /** Set on every item where the menu picks one of them. */
  selected?: boolean;
}

/** A sheet of actions or choices, which closes when one is taken. */
export function MenuSheet({ items, ...sheet }: SheetProps & { items: readonly MenuItem[] }) {
  return (
    <Sheet {...sheet}>
      <RowGroup>
        {items.map((item, index) => (
          <Row
            key={index}
            {...item}
            onPress={() => {
              sheet.onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
