import { t } from "@lingui/core/macro";
import { useState } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Row } from "@/components/ui/row-group";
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
        label={t`Deletion requested`}
        detail={t`Your academy will complete it. Contact them if you change your mind.`}
      />
    );
  }
  return (
    <>
      <Row
        icon="trash-outline"
        tone="danger"
        label={t`Request account deletion`}
        onPress={() => setDialog({})}
      />
      <ConfirmDialog
        {...dialog}
        visible={dialog !== null}
        title={t`Request account deletion?`}
        message={t`Your academy will delete your account, answers and recordings. This cannot be undone. Until then you can use the app as usual.`}
        confirmLabel={t`Request deletion`}
        onConfirm={confirm}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
