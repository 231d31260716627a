import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { Row, RowGroup } from "@/components/ui/row-group";
import { useFlaggedAnswers } from "@/hooks/use-flagged-answers";

/** The way to a teacher's written answers, above the recordings. */
export function CorrectionRows() {
  const navigation = useNavigation();
  const waiting = useFlaggedAnswers().data?.total;
  return (
    <RowGroup>
      <Row
        icon="flag-outline"
        label={t`Flagged compositions`}
        value={waiting ? t`${waiting} waiting` : undefined}
        onPress={() => navigation.navigate("Flagged")}
      />
      <Row
        icon="checkmark-circle-outline"
        label={t`Accepted answers`}
        onPress={() => navigation.navigate("AcceptedAnswers")}
      />
    </RowGroup>
  );
}
