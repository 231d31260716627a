import { sumOf } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { BackButton } from "./back-button";
import { IconButton } from "./icon-button";
import { HANGUL, Text } from "./text";

// Rough widths. A title that would not fit its line is set smaller, or it would fill a small phone.
const LETTER = 17;
const SYLLABLE = 27;
const MARGINS = 20;
const BUTTON = 40;
const PILL = 70;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** At the right of the subtitle, or of the title where there is none. */
  pill?: ReactNode;
  /** True goes back one screen. */
  back?: boolean | (() => void);
  /** IconButtons at the right of the title. */
  actions?: ReactNode;
  /** Adds a refresh button on the web, where there is no pull to refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  pill,
  back,
  actions,
  onRefresh,
  refreshing,
}: ScreenHeaderProps) {
  const { width } = useWindowDimensions();
  const refreshButton = Platform.OS === "web" && onRefresh && (
    <IconButton icon="refresh-outline" label={t`Refresh`} onPress={onRefresh} busy={refreshing} />
  );
  const buttons = [back, actions, refreshButton].filter(Boolean).length;
  const room = width - MARGINS - buttons * BUTTON - (pill && !subtitle ? PILL : 0);
  const isLong = sumOf([...title], (letter) => (HANGUL.test(letter) ? SYLLABLE : LETTER)) > room;
  return (
    <View className="pt-3">
      <View className="min-h-touch flex-row items-center">
        {back && (
          <BackButton onPress={back === true ? undefined : back} className="-ml-3.5 -mr-1" />
        )}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            variant={isLong ? "heading" : "title"}
            heading={1}
            // Already large, and every line of it is taken from the content beneath.
            maxFontSizeMultiplier={1.5}
            className={`max-w-full ${isLong ? "py-1.5" : "web:text-[length:min(1.875rem,45px,10vw)] web:leading-[1.2]"}`}
          >
            {title}
          </Text>
          {!subtitle && pill}
        </View>
        {(actions || refreshButton) && (
          <View className="-mr-3.5 flex-row">
            {actions}
            {refreshButton}
          </View>
        )}
      </View>
      {subtitle ? (
        // As tall as a pressable pill, so that the line never jumps.
        <View
          pointerEvents="box-none"
          className="-mb-1 -mt-2.5 min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-2"
        >
          <Text variant="caption" className="max-w-full grow basis-28 py-2">
            {subtitle}
          </Text>
          {pill}
        </View>
      ) : null}
    </View>
  );
}
