import { plural, t } from "@lingui/core/macro";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { activityIcons } from "@/constants/activity-icons";
import { useWaitingTakes } from "@/hooks/use-waiting-takes";
import { activityName } from "@/utils/wording";

export function WaitingTakes() {
  const { groups } = useWaitingTakes();
  return (
    <>
      <Text tone="secondary">
        {t`Your takes are saved here. Open Speaking and tap Next to send their score.`}
      </Text>
      <RowGroup title={t`Waiting for you`}>
        {groups.map(({ assignmentId, title, sentences }) => (
          <Row
            key={assignmentId}
            icon={activityIcons.speaking}
            label={activityName("speaking")}
            value={plural(sentences, { one: "# sentence", other: "# sentences" })}
            detail={title}
          />
        ))}
      </RowGroup>
    </>
  );
}
