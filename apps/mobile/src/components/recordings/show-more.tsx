import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { useSession } from "@/hooks/use-session";
import { recordingsOf } from "@/stores/recordings-store";
import { showFailure } from "@/stores/toast-store";

export function ShowMore() {
  const { showMore } = recordingsOf(useSession());
  const [loading, setLoading] = useState(false);

  async function load() {
    setLoading(true);
    await showMore().catch(showFailure);
    setLoading(false);
  }

  return (
    <Button variant="secondary" label={t`Show older`} onPress={() => void load()} busy={loading} />
  );
}
