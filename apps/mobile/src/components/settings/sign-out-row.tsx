import { plural, t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Row } from "@/components/ui/row-group";
import { useSession } from "@/hooks/use-session";
import { useUnsentRecordings } from "@/hooks/use-unsent-recordings";
import { useWaitingTakes } from "@/hooks/use-waiting-takes";
import { useOutboxStore } from "@/stores/homework-store";
import { countUnsent, sendBeforeSignOut, signOut } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

const WARNINGS = {
  student: (unsent: number) =>
    plural(unsent, {
      one: "Signing out deletes # unsent item from this device, and your teacher will not get it. To keep your work, stay signed in until you are online.",
      other:
        "Signing out deletes # unsent items from this device, and your teacher will not get them. To keep your work, stay signed in until you are online.",
    }),
  teacher: (unsent: number) =>
    plural(unsent, {
      one: "Signing out deletes # comment that you typed in Review and have not saved.",
      other: "Signing out deletes # comments that you typed in Review and have not saved.",
    }),
};

const warnOfRejected = (rejected: number) =>
  plural(rejected, {
    one: "Your academy could not accept # item, and waiting will not change that. Signing out deletes it.",
    other:
      "Your academy could not accept # items, and waiting will not change that. Signing out deletes them.",
  });

const warnOfTakes = (sentences: number) =>
  plural(sentences, {
    one: "Signing out deletes your takes of # sentence. To send their score, open Speaking and tap Next.",
    other:
      "Signing out deletes your takes of # sentences. To send their scores, open Speaking and tap Next.",
  });

export function SignOutRow() {
  const session = useSession();
  const [busy, setBusy] = useState(false);
  const [unsent, setUnsent] = useState(0);
  const warning = unsent > 0;
  const answers = useOutboxStore((outbox) => outbox.waiting);
  const queued = useUnsentRecordings();
  const recordings = queued.length;
  const rejected =
    useOutboxStore((outbox) => outbox.setAside.length) +
    queued.filter(({ refusal }) => refusal).length;
  const unfinished = useWaitingTakes().count;
  const sendable = unsent - rejected - unfinished;
  const message = [
    sendable > 0 && WARNINGS[session.user.role](sendable),
    unfinished > 0 && warnOfTakes(unfinished),
    rejected > 0 && warnOfRejected(rejected),
  ];

  // Sending goes on behind the warning, whose count has to stay true.
  useEffect(() => {
    if (!warning) return;
    let current = true;
    void countUnsent(session).then((left) => {
      if (!current || session.closed.aborted) return;
      setUnsent(left);
      if (left === 0) showToast(t`Everything is sent. You can sign out now.`, "done");
    });
    return () => void (current = false);
  }, [answers, recordings, session, warning]);

  function run(step: () => Promise<void>) {
    setBusy(true);
    void step()
      .catch(() => showToast(t`Could not sign out. Try again.`, "danger"))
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
        label={t`Sign out`}
        busy={busy}
        onPress={() => run(sendThenSignOut)}
      />
      <ConfirmDialog
        visible={warning}
        title={plural(unsent, { one: "# item not sent", other: "# items not sent" })}
        message={message.filter(Boolean).join("\n\n")}
        confirmLabel={t`Delete and sign out`}
        cancelLabel={sendable > 0 ? t`Stay signed in` : undefined}
        busy={busy}
        onConfirm={() => run(() => signOut(session))}
        onCancel={() => setUnsent(0)}
      />
    </>
  );
}
