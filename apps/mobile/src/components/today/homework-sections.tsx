import { groupBy, type Day, type Homework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useRefresh } from "@/hooks/use-refresh";
import { useSession } from "@/hooks/use-session";
import { homeworkServices } from "@/stores/homework-store";
import { formatDay } from "@/utils/dates";
import { isLater } from "@/utils/homework/today-plan";
import { HomeworkCard } from "./homework-card";

const OVERDUE_SHOWN = 3;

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

function MoreButton(props: { label: string; onPress: () => void; busy?: boolean }) {
  return <Button variant="secondary" compact icon="chevron-down" {...props} />;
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
  const [all, setAll] = useState(false);
  if (list.length === 0) return null;
  const shown = all ? list : list.slice(0, OVERDUE_SHOWN);
  const assignments = list.length - shown.length;
  return (
    <Section name={t`Overdue`}>
      <SectionTitle
        title={t`Overdue`}
        {...(unfinished && { icon: "alert-circle", tone: "danger" })}
      />
      {cardsOf(shown)}
      {assignments > 0 && (
        <MoreButton label={t`${assignments} more`} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}

export function UpcomingSection({ list, today }: SectionProps & { today: Day }) {
  const [expanded, setExpanded] = useState(true);
  const [all, setAll] = useState(false);
  const { fetchLater } = homeworkServices(useSession()).work;
  const later = useRefresh(() => fetchLater().then(() => setAll(true)));
  if (list.length === 0) return null;
  const shown = all ? list : list.filter((homework) => !isLater(homework, today));
  const assignments = shown.length;
  return (
    <Section name={t`Upcoming`}>
      <SectionTitle
        title={assignments > 0 ? t`Upcoming (${assignments})` : t`Upcoming`}
        expanded={expanded}
        onToggle={() => setExpanded(!expanded)}
      />
      {expanded && <Timeline list={shown} />}
      {expanded && assignments < list.length && (
        <MoreButton label={t`Later homework`} onPress={later.refresh} busy={later.refreshing} />
      )}
    </Section>
  );
}
