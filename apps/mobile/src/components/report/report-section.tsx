import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { RowGroup } from "@/components/ui/row-group";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";

interface ReportSectionProps {
  title: string;
  /** Stands in for the rows when there are none. */
  empty?: string;
  note?: string;
  children: ReactNode;
}

export function ReportSection({ title, empty, note, children }: ReportSectionProps) {
  return (
    <View role="region" aria-label={title} className="gap-2">
      <SectionTitle title={title} />
      {note ? <Text variant="caption">{note}</Text> : null}
      <RowGroup>
        {Children.toArray(children).length > 0 ? (
          children
        ) : (
          <Text variant="caption" className="p-4">
            {empty}
          </Text>
        )}
      </RowGroup>
    </View>
  );
}
