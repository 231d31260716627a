import type { ReactNode } from "react";
import { Banner } from "./status";

/** The buttons of a form or dialog, under the reason that the last try failed. */
export function FormFooter({
  failure,
  children,
}: {
  failure?: string | undefined;
  children: ReactNode;
}) {
  return (
    <div className="form-footer stack">
      {failure && <Banner tone="danger">{failure}</Banner>}
      <div className="form-buttons">{children}</div>
    </div>
  );
}
