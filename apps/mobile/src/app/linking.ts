import type { Role } from "@english-homework/core";
import type { LinkingOptions } from "@react-navigation/native";
import type { StackParams } from "@/types/navigation";

/** Only the web build has addresses. */
export const useLinking: (role: Role) => LinkingOptions<StackParams> | undefined = () => undefined;
