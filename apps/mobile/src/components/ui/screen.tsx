import type { ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-theme";
import { FormScrollView, KeyboardStickyView } from "./keyboard";
import { useTabBarHeight } from "./tab-bar-height";

interface ScreenProps {
  children: ReactNode;
  /** Stays put above the content. */
  header?: ReactNode;
  /** Stays put beneath the content, and above the keyboard. */
  footer?: ReactNode;
  /** Uses a tablet's or desktop's width in place of one column. */
  wide?: boolean;
  /** Does not scroll: for content that fills the screen and scrolls by itself. */
  fixed?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
}

/** The frame of every screen: safe areas, a centred column with 16 padding, and 12 between children. */
export function Screen({
  children,
  header,
  footer,
  wide,
  fixed,
  onRefresh,
  refreshing = false,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const column = `w-full self-center px-4 ${wide ? "max-w-wide" : "max-w-column"}`;
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: bottomInset,
      }}
    >
      {header && <View className={column}>{header}</View>}

      {fixed ? (
        <View className={`flex-1 gap-3 pt-1 md:pb-4 ${column}`}>{children}</View>
      ) : (
        <FormScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.secondary}
              />
            )
          }
        >
          <View className={`grow gap-3 pb-6 pt-1 ${column}`}>{children}</View>
        </FormScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <View className="border-t border-border bg-background">
            <View className={`gap-2 py-3 ${column}`}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
