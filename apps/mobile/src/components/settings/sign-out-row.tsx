import { useEffect, useState } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Row } from "@/components/ui/row-group";
import { settings } from "@/constants/wording/account";
import { useSession } from "@/hooks/use-session";
import { useUnsentRecordings } from "@/hooks/use-unsent-recordings";
import { useOutboxStore } from "@/stores/homework-store";
import { countUnsent, sendBeforeSignOut, signOut } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

export function SignOutRow() {
  const session = useSession();
  const [busy, setBusy] = useState(false);
  const [unsent, setUnsent] = useState(0);
  const warning = unsent > 0;
  const answers = useOutboxStore((outbox) => outbox.waiting);
  const recordings = useUnsentRecordings().length;

  // Sending goes on behind the warning, whose count has to stay true.
  useEffect(() => {
    if (!warning) return;
    let current = true;
    void countUnsent(session).then((left) => {
      if (!current || session.closed.aborted) return;
      setUnsent(left);
      if (left === 0) showToast(settings.allSent, "done");
    });
    return () => void (current = false);
  }, [answers, recordings, session, warning]);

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
        visible={warning}
        title={settings.signOutTitle(unsent)}
        message={settings.signOutWarning[session.user.role](unsent)}
        confirmLabel={settings.signOutAnyway}
        cancelLabel={settings.staySignedIn}
        busy={busy}
        onConfirm={() => run(() => signOut(session))}
        onCancel={() => setUnsent(0)}
      />
    </>
  );
}
