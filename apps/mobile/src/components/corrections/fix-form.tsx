import { MAX_ITEM_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useFixForm } from "@/hooks/use-fix-form";
import type { Item } from "@/types/homework";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false } as const;

export function FixForm({ item, header }: { item: Item; header: ReactNode }) {
  const { field, canSave, save, busy, error, leaving } = useFixForm(item);
  const isSentence = !("term" in item);
  const text = { multiline: isSentence, maxLength: MAX_ITEM_LENGTH };
  return (
    <Screen
      header={header}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button label={t`Save`} disabled={!canSave} busy={busy} onPress={save} />
        </>
      }
    >
      <View className="gap-1.5">
        <TextField label={t`English`} {...AS_TYPED} {...text} {...field("english")} />
        {isSentence && <Text variant="caption">{t`Words in [brackets] are the blanks.`}</Text>}
      </View>
      <TextField label={t`Translation`} {...text} {...field("translation")} />
      <TextField
        label={t`Other right English, one on each line`}
        multiline
        {...AS_TYPED}
        {...field("alternatives")}
      />
      <Text variant="caption">
        {t`The fix reaches every class, and homework that is already assigned. Nobody's score goes down.`}
      </Text>
      {leaving && (
        <ConfirmDialog
          visible
          title={t`Leave without saving?`}
          message={t`Your changes will be lost.`}
          confirmLabel={t`Leave`}
          cancelLabel={t`Keep editing`}
          {...leaving}
        />
      )}
    </Screen>
  );
}
