import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

export function HomeSkeleton({ hasHeader = false }: { hasHeader?: boolean }) {
  return (
    <Skeleton>
      {hasHeader && (
        <View className="gap-2">
          <SkeletonBlock className="h-4 w-28" />
          <SkeletonBlock className="h-8 w-40" />
          <SkeletonBlock className="h-6 w-32" />
        </View>
      )}
      <SkeletonBlock className="h-6 w-32" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-40 flex-1" />
        <SkeletonBlock className="h-40 flex-1" />
        <SkeletonBlock className="h-40 flex-1" />
      </View>
      <SkeletonBlock className="h-6 w-28" />
      <SkeletonBlock className="h-24" />
      <SkeletonBlock className="h-6 w-24" />
      <SkeletonBlock className="h-24" />
    </Skeleton>
  );
}
