import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { TextField } from "@/components/ui/text-field";
import { useRefresh } from "@/hooks/use-refresh";
import { isOurServer } from "@/services/connectivity";
import { saveServerAddress, serverUrl } from "@/services/server-address";
import { hostOf, secureOriginOf } from "@/utils/academy-address";

/** Asks for the academy's address, in a build that has none. */
export function ServerForm({ onSaved }: { onSaved: () => void }) {
  const [typed, setTyped] = useState(() => hostOf(serverUrl()));
  const [error, setError] = useState<string>();

  const { refresh: submit, refreshing: checking } = useRefresh(async () => {
    const url = secureOriginOf(typed);
    if (!url) return setError(t`Type an address such as homework.example.com. It must use HTTPS.`);
    if (!(await isOurServer(url))) {
      return setError(t`No academy answered there. Check the address and your connection.`);
    }
    await saveServerAddress(url).then(onSaved, () => setError(t`The address could not be saved.`));
  });

  return (
    <Card className="gap-4">
      <TextField
        label={t`Your academy's address`}
        icon="globe-outline"
        placeholder="homework.example.com"
        value={typed}
        onChangeText={setTyped}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t`Next`} onPress={submit} busy={checking} />
    </Card>
  );
}
