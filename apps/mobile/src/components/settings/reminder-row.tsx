import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Linking, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { chooseReminderTime, useReminderStore } from "@/stores/reminder-store";
import { showFailure } from "@/stores/toast-store";
import { formatTimeOfDay } from "@/utils/dates";

/** Every half hour from 07:00 to 22:00, in minutes. */
const TIMES = Array.from({ length: 31 }, (_, step) => 7 * 60 + step * 30);

export function ReminderRow() {
  const chosen = useReminderStore((state) => state.minutes);
  const [step, setStep] = useState<"choosing" | "refused">();

  function choose(minutes: number | null) {
    chooseReminderTime(minutes).then(
      (allowed) => setStep(allowed ? undefined : "refused"),
      showFailure,
    );
  }

  return (
    <>
      <Row
        icon="notifications-outline"
        label={t`Homework reminder`}
        value={chosen === null ? t`Off` : formatTimeOfDay(chosen)}
        detail={t`Only when homework is due that day or the next.`}
        onPress={() => setStep("choosing")}
      />
      <Sheet
        visible={step !== undefined}
        title={t`Remind me at`}
        onClose={() => setStep(undefined)}
      >
        {step === "refused" ? (
          <>
            <Banner
              icon="notifications-off-outline"
              message={t`Notifications are off for this app.`}
            />
            <Button
              label={t`Open settings`}
              onPress={() => {
                setStep("choosing");
                void Linking.openSettings();
              }}
            />
          </>
        ) : (
          <View
            role="radiogroup"
            aria-label={t`Remind me at`}
            className="flex-row flex-wrap gap-x-2"
          >
            {[null, ...TIMES].map((minutes) => (
              <Chip
                key={minutes}
                role="radio"
                label={minutes === null ? t`Off` : formatTimeOfDay(minutes)}
                selected={minutes === chosen}
                onPress={() => choose(minutes)}
              />
            ))}
          </View>
        )}
      </Sheet>
    </>
  );
}
