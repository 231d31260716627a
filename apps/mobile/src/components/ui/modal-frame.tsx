import { OpenModal, type PanelProps } from "./open-modal";

/** What sheets and dialogs share. Closed, it leaves nothing in the tree, and Paper is not loaded. */
export function ModalFrame({ visible, ...panel }: PanelProps & { visible: boolean }) {
  return visible ? <OpenModal {...panel} /> : null;
}
