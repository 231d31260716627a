import type { Role } from "@english-homework/core";
import type { LinkingOptions } from "@react-navigation/native";
import { useEffect } from "react";
import type { StackParams } from "@/types/navigation";
import { addressesFor } from "./addresses";

export function useLinking(role: Role): LinkingOptions<StackParams> | undefined {
  // The next user of this browser starts at their own first screen.
  useEffect(() => () => window.history.replaceState(null, "", "/"), []);
  return addressesFor(role);
}
