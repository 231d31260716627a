import { useState } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Row } from "@/components/ui/row-group";
import { settings } from "@/constants/wording/account";
import { useProfile, useSession } from "@/hooks/use-session";
import { failureMessage } from "@/services/api/api-error";
import { requestDeletion } from "@/stores/session-store";

export function DeletionRow() {
  const session = useSession();
  const { deletionRequested } = useProfile();
  const [dialog, setDialog] = useState<{ busy?: boolean; error?: string } | null>(null);

  function confirm() {
    setDialog({ busy: true });
    requestDeletion(session).catch((error: unknown) => setDialog({ error: failureMessage(error) }));
  }

  if (deletionRequested) {
    return (
      <Row
        icon="hourglass-outline"
        tone="warning"
        label={settings.deletionRequested}
        detail={settings.deletionPending}
      />
    );
  }
  return (
    <>
      <Row
        icon="trash-outline"
        tone="danger"
        label={settings.requestDeletion}
        onPress={() => setDialog({})}
      />
      <ConfirmDialog
        {...dialog}
        visible={dialog !== null}
        title={settings.deletionTitle}
        message={settings.deletionWarning}
        confirmLabel={settings.deletionConfirm}
        onConfirm={confirm}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
