import { useState } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Row } from "@/components/ui/row-group";
import { settings } from "@/constants/wording/account";
import { useSession } from "@/hooks/use-session";
import { sendBeforeSignOut, signOut } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

export function SignOutRow() {
  const session = useSession();
  const [busy, setBusy] = useState(false);
  const [unsent, setUnsent] = useState(0);

  function run(step: () => Promise<void>) {
    setBusy(true);
    void step()
      .catch(() => showToast(settings.signOutFailed, "danger"))
      .then(() => setBusy(false));
  }

  async function sendThenSignOut() {
    const left = await sendBeforeSignOut(session);
    if (left > 0) setUnsent(left);
    else await signOut(session);
  }

  return (
    <>
      <Row
        icon="log-out-outline"
        label={settings.signOut}
        busy={busy}
        onPress={() => run(sendThenSignOut)}
      />
      <ConfirmDialog
        visible={unsent > 0}
        title={settings.signOutTitle(unsent)}
        message={settings.signOutWarning(unsent)}
        confirmLabel={settings.signOutAnyway}
        cancelLabel={settings.staySignedIn}
        busy={busy}
        onConfirm={() => run(() => signOut(session))}
        onCancel={() => setUnsent(0)}
      />
    </>
  );
}
