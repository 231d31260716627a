import { Button } from "@/components/ui/button";
import type { More } from "@/hooks/use-api-pages";

/** The foot of a paged list. It is absent once the list is whole. */
export function ShowMore({ label, more }: { label: string; more: More | undefined }) {
  return more && <Button variant="plain" label={label} busy={more.loading} onPress={more.load} />;
}
