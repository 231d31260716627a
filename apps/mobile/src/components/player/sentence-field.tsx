import { MAX_ANSWER_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { TextField } from "@/components/ui/text-field";
import type { TypedAnswer } from "@/hooks/use-typed-answer";
import { answerInputProps } from "./answer-input";

export function SentenceField({ typing, oneWord }: { typing: TypedAnswer; oneWord?: boolean }) {
  return (
    <TextField
      {...answerInputProps(typing.enter)}
      label={t`Your answer`}
      placeholder={t`Type in English`}
      value={typing.fields[0]}
      onChangeText={(text) => typing.type(0, text)}
      maxLength={MAX_ANSWER_LENGTH}
      caretHidden={typing.checked !== undefined}
      enterKeyHint="go"
      multiline={!oneWord}
      autoFocus
    />
  );
}
