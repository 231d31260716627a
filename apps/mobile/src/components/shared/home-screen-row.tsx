import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";

/** Safari deletes a site's storage after a week without a visit, but not a home screen app's. */
export function HomeScreenRow() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="phone-portrait-outline"
        label={t`Add to the home screen`}
        detail={t`Keeps you signed in, even after a holiday.`}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View className="gap-2 px-4 pb-4">
          <Text variant="label">{t`iPhone or iPad: in Safari, tap Share, then Add to Home Screen.`}</Text>
          <Text variant="label">{t`Android: open the browser's menu, then Add to Home screen.`}</Text>
          <Text variant="caption">
            {t`Do it while you are online, so that all your answers have been sent. You may have to sign in again there.`}
          </Text>
        </View>
      )}
    </>
  );
}
