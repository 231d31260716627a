import { useState } from "react";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { sync } from "@/constants/wording/today";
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
        accessibilityHint={sync.hint}
        onPress={() => setOpen(true)}
        testID="sync-pill"
      />
      <Sheet visible={open} title={sync.title} onClose={() => setOpen(false)}>
        <UnsentList facts={facts} />
      </Sheet>
    </>
  );
}
