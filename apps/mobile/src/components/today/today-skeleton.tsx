import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export function TodaySkeleton() {
  return (
    <View accessible role="progressbar" aria-label={t`Loading your homework`} className="gap-3">
      <Card className="gap-4">
        <View className="flex-row items-center gap-4">
          <View className="overflow-hidden rounded-full">
            <Skeleton className="size-[72px]" />
          </View>
          <View className="flex-1 gap-2">
            <Skeleton className="h-5 w-2/3" />
            <Skeleton className="h-3.5 w-1/2" />
          </View>
        </View>
        <Skeleton className="h-[52px]" />
      </Card>
      <Skeleton className="mb-0.5 mt-3 h-5 w-28" />
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3.5">
          <Skeleton className="h-7 w-1/2" />
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-1.5" />
          <Skeleton className="h-4 w-1/3" />
        </Card>
      ))}
    </View>
  );
}
