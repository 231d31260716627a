import { plural, t } from "@lingui/core/macro";
import { EmptyState } from "@/components/shared/empty-state";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { activityIcons } from "@/constants/activity-icons";
import { useUnsentWork } from "@/hooks/use-unsent-work";
import { explainSetAside } from "@/services/sending/set-aside-wording";
import type { SyncFacts } from "@/utils/homework/sync-status";
import { activityName } from "@/utils/wording";
import { WaitingTakes } from "./waiting-takes";

type UnsentGroup = ReturnType<typeof useUnsentWork>["waiting"];

const lines = (...texts: (string | undefined)[]) => texts.filter(Boolean).join("\n");

function UnsentRows({ title, answers, recordings }: UnsentGroup & { title: string }) {
  return (
    <RowGroup title={title}>
      {answers.map((group) => (
        <Row
          key={group.key}
          icon={activityIcons[group.activityType]}
          label={activityName(group.activityType)}
          value={plural({ answers: group.count }, { one: "# answer", other: "# answers" })}
          detail={lines(
            group.title ?? t`Homework that was removed`,
            group.reason && explainSetAside(group.reason),
          )}
        />
      ))}
      {recordings.map(({ id, english, refusal }) => (
        <Row
          key={id}
          icon={activityIcons.speaking}
          label={t`Recording`}
          detail={lines(english, refusal && explainSetAside(refusal))}
        />
      ))}
    </RowGroup>
  );
}

export function UnsentList({ facts }: { facts: SyncFacts }) {
  const { waiting, setAside, failing, sendNow, clearSetAside } = useUnsentWork();
  const whyWaiting = !facts.online
    ? t`You are offline. These are safe on this device, and go out when you are online.`
    : failing
      ? t`The academy's server is not answering. These are safe here, and will be sent again.`
      : t`These are on their way to your teacher.`;
  return (
    <>
      {facts.online && facts.polling && (
        <Banner
          icon="sync-outline"
          message={t`This network blocks live updates. Your answers are still sent, and your list is checked every few seconds.`}
        />
      )}
      {facts.unreadable && (
        <Banner
          message={t`Some saved answers can't be read just now. They are kept, and will be tried again.`}
        />
      )}
      {facts.waiting > 0 && (
        <>
          <Text tone="secondary">{whyWaiting}</Text>
          <UnsentRows title={t`Waiting to be sent`} {...waiting} />
          <Button variant="secondary" icon="arrow-up" label={t`Try now`} onPress={sendNow} />
        </>
      )}
      {facts.unfinished > 0 && <WaitingTakes />}
      {facts.setAside > 0 && (
        <>
          <UnsentRows title={t`Could not be sent`} {...setAside} />
          <Button variant="secondary" label={t`Clear this list`} onPress={clearSetAside} />
        </>
      )}
      {facts.waiting + facts.unfinished + facts.setAside === 0 && !facts.unreadable && (
        <EmptyState
          icon="checkmark-done"
          tone="done"
          title={t`Nothing is waiting`}
          message={t`Answers go to your teacher by themselves.`}
        />
      )}
      {facts.updated && (
        <Text variant="caption" className="text-center">
          {t`Updated ${{ moment: facts.updated }}`}
        </Text>
      )}
    </>
  );
}
