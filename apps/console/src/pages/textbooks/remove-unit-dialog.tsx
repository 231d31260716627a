import type { ManagedUnit } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useLocation } from "wouter";
import { call } from "../../services/api";
import { FormDialog } from "../../ui/form-dialog";

export function RemoveUnitDialog({ unit, onClose }: { unit: ManagedUnit; onClose(): void }) {
  const [, navigate] = useLocation();
  const { id, title } = unit;
  return (
    <FormDialog
      title={t`Remove ${title}?`}
      initial={{}}
      submit={async () => {
        await call("DELETE /admin/api/units/:id", { params: { id } });
        navigate("/textbooks", { replace: true });
        return t`Unit removed.`;
      }}
      submitLabel={t`Remove this unit`}
      destructive
      onClose={onClose}
    >
      <p>{t`Teachers can no longer assign it. Homework that is already assigned or planned stays, and importing the unit again brings it back.`}</p>
    </FormDialog>
  );
}
