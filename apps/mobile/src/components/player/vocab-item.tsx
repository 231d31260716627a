import type { VocabWord } from "@english-homework/core";
import type { ItemViewProps } from "@/types/item-view";
import { VocabCardItem } from "./vocab-card-item";
import { VocabChoiceItem } from "./vocab-choice-item";
import { VocabSpellingItem } from "./vocab-spelling-item";

const VIEWS = { cards: VocabCardItem, choose: VocabChoiceItem, spell: VocabSpellingItem };

export function VocabItem(props: ItemViewProps<VocabWord>) {
  const WordView = VIEWS[props.item.vocabMode ?? "cards"];
  return <WordView {...props} />;
}
