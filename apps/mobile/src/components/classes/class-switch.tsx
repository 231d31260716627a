import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Icon } from "@/components/ui/icon";
import { MenuSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClassChoices } from "@/hooks/use-class-choices";
import { dotted } from "@/utils/wording";

/** One line, however many classes the teacher has. */
export function ClassSwitch({
  value,
  onChange,
  withAll,
}: {
  value: string;
  onChange: (classId: string) => void;
  /** Adds a first choice for every class, whose value is empty. */
  withAll?: boolean;
}) {
  const [choosing, setChoosing] = useState(false);
  const choices = [...(withAll ? [{ id: "", name: t`All classes` }] : []), ...useClassChoices()];
  const chosenName = choices.find(({ id }) => id === value)?.name;
  return (
    <>
      <Touchable
        aria-label={dotted(chosenName, t`Choose a class`)}
        onPress={() => setChoosing(true)}
        className="min-h-touch max-w-full flex-row items-center gap-1.5 self-start rounded-xl"
      >
        <Icon name="people-outline" size={18} tone="secondary" />
        <Text variant="cardTitle" className="shrink">
          {chosenName}
        </Text>
        <Icon name="chevron-down" size={16} tone="secondary" />
      </Touchable>
      <MenuSheet
        visible={choosing}
        title={t`Choose a class`}
        onClose={() => setChoosing(false)}
        items={choices.map(({ id, name }) => ({
          label: name,
          selected: id === value,
          onPress: () => onChange(id),
        }))}
      />
    </>
  );
}
