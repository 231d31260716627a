import { View } from "react-native";
import { FetchedView } from "@/components/shared/fetched-view";
import { Text } from "@/components/ui/text";
import { useApi } from "@/hooks/use-fetched";

export function UnitPreview({ unitId }: { unitId: string }) {
  return (
    <FetchedView fetched={useApi("GET /units/:id", { params: { id: unitId } })}>
      {({ words, sentences }) => (
        <View role="list" className="mx-3 mb-3 gap-1.5 rounded-xl bg-background p-3">
          {[...words, ...sentences].map(({ id, english, translation }) => (
            <View key={id} role="listitem" className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="label" lang="en" className="max-w-full">
                {english}
              </Text>
              <Text variant="caption" className="max-w-full">
                {translation}
              </Text>
            </View>
          ))}
        </View>
      )}
    </FetchedView>
  );
}
