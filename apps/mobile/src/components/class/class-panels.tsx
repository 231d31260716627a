import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SectionTitle } from "@/components/ui/section-title";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useColumns } from "@/hooks/use-columns";

type Panel = "students" | "missed" | "activity";

const TITLES = { students: msg`Students`, missed: msg`Most missed`, activity: msg`Activity` };

/** The panels of each column, for one, two and three columns. */
const LAYOUTS: Panel[][][] = [
  [["students", "missed", "activity"]],
  [["students"], ["missed", "activity"]],
  [["students"], ["missed"], ["activity"]],
];

interface PanelChoice {
  panel: Panel;
  onChoose: (panel: Panel) => void;
}

/** Held by the screen, so that the choice outlasts a change of scope. */
export function usePanelChoice(): PanelChoice {
  const [panel, onChoose] = useState<Panel>("students");
  return { panel, onChoose };
}

/** One panel at a time on a phone, and side by side where there is room. */
export function ClassPanels({
  choice,
  ...content
}: { choice: PanelChoice } & Record<Panel, ReactNode>) {
  const columns = LAYOUTS[useColumns(LAYOUTS.length) - 1] ?? [];
  return (
    <View className="flex-row items-start gap-6">
      {columns.map((panels, column) => {
        const shown = panels.includes(choice.panel) ? choice.panel : (panels[0] ?? choice.panel);
        return (
          <View key={column} className="flex-1 gap-3">
            {panels.length > 1 ? (
              <SegmentedControl
                label={t`Views`}
                options={panels.map((value) => ({ value, label: i18n.t(TITLES[value]) }))}
                value={shown}
                onChange={choice.onChoose}
              />
            ) : (
              <SectionTitle title={i18n.t(TITLES[shown])} />
            )}
            {content[shown]}
          </View>
        );
      })}
    </View>
  );
}
