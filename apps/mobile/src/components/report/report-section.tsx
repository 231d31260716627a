import { t } from "@lingui/core/macro";
import { Children, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row-group";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";

const FIRST_ROWS = 5;

interface ReportSectionProps {
  title: string;
  /** Stands in for the rows when there are none. */
  empty?: string;
  note?: string;
  /** Starts with its first rows only. */
  folded?: boolean;
  children: ReactNode;
}

export function ReportSection({ title, empty, note, folded, children }: ReportSectionProps) {
  const [expanded, setExpanded] = useState(false);
  const rows = Children.toArray(children);
  const shown = folded && !expanded ? rows.slice(0, FIRST_ROWS) : rows;
  return (
    <View role="region" aria-label={title} className="gap-2">
      <SectionTitle title={title} />
      {note ? <Text variant="caption">{note}</Text> : null}
      <RowGroup>
        {shown}
        {shown.length < rows.length && (
          <Button variant="plain" compact label={t`Show more`} onPress={() => setExpanded(true)} />
        )}
        {rows.length === 0 && (
          <Text variant="caption" className="p-4">
            {empty}
          </Text>
        )}
      </RowGroup>
    </View>
  );
}
