import { groupBy, type Homework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { formatDay } from "@/utils/dates";
import { HomeworkCard } from "./homework-card";

const OVERDUE_SHOWN = 3;
const UPCOMING_SHOWN = 6;

interface SectionProps {
  list: Homework[];
}

const cardsOf = (list: Homework[]) =>
  list.map((homework) => <HomeworkCard key={homework.id} homework={homework} />);

function Section({ name, children }: { name: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={name} className="gap-2.5">
      {children}
    </View>
  );
}

interface FirstFewProps extends SectionProps {
  count: number;
  children: (shown: Homework[]) => ReactNode;
}

function FirstFew({ list, count, children }: FirstFewProps) {
  const [all, setAll] = useState(false);
  const hidden = all ? 0 : list.length - count;
  return (
    <>
      {children(all ? list : list.slice(0, count))}
      {hidden > 0 && (
        <Button
          variant="secondary"
          compact
          icon="chevron-down"
          label={t`${{ assignments: hidden }} more`}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

function Timeline({ list }: SectionProps) {
  return [...groupBy(list, (homework) => homework.dueDate)].map(([day, due]) => (
    <View key={day} className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="size-2.5 rounded-full bg-info" />
        <Text variant="label" weight="semibold">
          {formatDay(day)}
        </Text>
      </View>
      <View className="ml-1 gap-2.5 border-l-2 border-border pl-4">{cardsOf(due)}</View>
    </View>
  ));
}

export function DueTodaySection({ list }: SectionProps) {
  if (list.length === 0) return null;
  return (
    <Section name={t`Due today`}>
      <SectionTitle title={t`Due today`} />
      {cardsOf(list)}
    </Section>
  );
}

export function OverdueSection({ list, unfinished }: SectionProps & { unfinished: boolean }) {
  if (list.length === 0) return null;
  return (
    <Section name={t`Overdue`}>
      <SectionTitle
        title={t`Overdue`}
        {...(unfinished && { icon: "alert-circle", tone: "danger" })}
      />
      <FirstFew list={list} count={OVERDUE_SHOWN}>
        {cardsOf}
      </FirstFew>
    </Section>
  );
}

export function UpcomingSection({ list }: SectionProps) {
  const [expanded, setExpanded] = useState(true);
  if (list.length === 0) return null;
  return (
    <Section name={t`Upcoming`}>
      <SectionTitle
        title={t`Upcoming (${{ assignments: list.length }})`}
        expanded={expanded}
        onToggle={() => setExpanded(!expanded)}
      />
      {expanded && (
        <FirstFew list={list} count={UPCOMING_SHOWN}>
          {(shown) => <Timeline list={shown} />}
        </FirstFew>
      )}
    </Section>
  );
}
