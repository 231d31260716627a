import { t } from "@lingui/core/macro";
import { FetchedView } from "@/components/shared/fetched-view";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useApi } from "@/hooks/use-fetched";
import type { Item } from "@/types/homework";
import type { StackProps } from "@/types/navigation";
import { englishOf, translationOf } from "@/utils/homework/item-queue";

export function FixTextbookScreen({ route, navigation }: StackProps<"FixTextbook">) {
  const { assignmentId } = route.params;
  const fetched = useApi("GET /assignments/:id/items", { params: { id: assignmentId } });

  const group = (title: string, items: Item[]) =>
    items.length > 0 && (
      <RowGroup title={title}>
        {items.map((item) => (
          <Row
            key={item.id}
            lang="en"
            label={englishOf(item)}
            detail={translationOf(item)}
            onPress={() => navigation.navigate("FixItem", { assignmentId, itemId: item.id })}
          />
        ))}
      </RowGroup>
    );

  return (
    <Screen
      header={<ScreenHeader back title={t`Fix the textbook`} subtitle={fetched.data?.title} />}
    >
      <FetchedView fetched={fetched}>
        {({ words, sentences }) => (
          <>
            <Text variant="caption">{t`Choose the word or sentence that has the mistake.`}</Text>
            {group(t`Words`, words)}
            {group(t`Sentences`, sentences)}
          </>
        )}
      </FetchedView>
    </Screen>
  );
}
