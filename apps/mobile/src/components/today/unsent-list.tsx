import { EmptyState } from "@/components/shared/empty-state";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { activityIcons } from "@/constants/activity-icons";
import { activityNames } from "@/constants/wording/common";
import { sync } from "@/constants/wording/today";
import { useUnsentWork } from "@/hooks/use-unsent-work";
import type { SyncFacts } from "@/utils/homework/sync-status";

type UnsentGroup = ReturnType<typeof useUnsentWork>["waiting"];

const lines = (...texts: (string | undefined)[]) => texts.filter(Boolean).join("\n");

function UnsentRows({ title, answers, recordings }: UnsentGroup & { title: string }) {
  return (
    <RowGroup title={title}>
      {answers.map((group) => (
        <Row
          key={group.key}
          icon={activityIcons[group.activityType]}
          label={activityNames[group.activityType]}
          value={sync.answers(group.count)}
          detail={lines(group.title ?? sync.removedHomework, group.reason)}
        />
      ))}
      {recordings.map(({ id, english, refusal }) => (
        <Row
          key={id}
          icon={activityIcons.speaking}
          label={sync.recording}
          detail={lines(english, refusal)}
        />
      ))}
    </RowGroup>
  );
}

export function UnsentList({ facts }: { facts: SyncFacts }) {
  const { waiting, setAside, failing, sendNow, clearSetAside } = useUnsentWork();
  const whyWaiting = !facts.online ? sync.whyOffline : failing ? sync.whyFailing : sync.whySending;
  return (
    <>
      {facts.unreadable && <Banner message={sync.unreadable} />}
      {facts.waiting > 0 && (
        <>
          <Text tone="secondary">{whyWaiting}</Text>
          <UnsentRows title={sync.waiting} {...waiting} />
          <Button variant="secondary" icon="arrow-up" label={sync.sendNow} onPress={sendNow} />
        </>
      )}
      {facts.setAside > 0 && (
        <>
          <UnsentRows title={sync.setAside} {...setAside} />
          <Button variant="secondary" label={sync.clear} onPress={clearSetAside} />
        </>
      )}
      {facts.waiting + facts.setAside === 0 && !facts.unreadable && (
        <EmptyState
          icon="checkmark-done"
          tone="done"
          title={sync.nothingWaiting}
          message={sync.nothingWaitingNote}
        />
      )}
      {facts.updated && (
        <Text variant="caption" className="text-center">
          {sync.updated(facts.updated)}
        </Text>
      )}
    </>
  );
}
