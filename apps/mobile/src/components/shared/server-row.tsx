import { t } from "@lingui/core/macro";
import { useStore } from "zustand";
import { Row } from "@/components/ui/row-group";
import { serverAddress } from "@/services/server-address";
import { hostOf } from "@/utils/academy-address";

/** Says where the password and the answers go. */
export function ServerRow({ onPress }: { onPress?: () => void }) {
  const url = useStore(serverAddress, (address) => address.url);
  return <Row icon="globe-outline" label={t`Server`} value={hostOf(url)} onPress={onPress} />;
}
