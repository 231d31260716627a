import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { useSyncFacts } from "@/hooks/use-sync-facts";
import { syncStatusOf } from "@/utils/homework/sync-status";
import { UnsentList } from "./unsent-list";

/** Says where the student's answers are. A tap lists those that have not arrived. */
export function SyncPill() {
  const facts = useSyncFacts();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        {...syncStatusOf(facts)}
        accessibilityHint={t`Shows what is waiting to be sent`}
        onPress={() => setOpen(true)}
        testID="sync-pill"
      />
      <Sheet visible={open} title={t`Your answers`} onClose={() => setOpen(false)}>
        <UnsentList facts={facts} />
      </Sheet>
    </>
  );
}
