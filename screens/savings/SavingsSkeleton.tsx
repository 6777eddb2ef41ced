import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

const BAR_CLASSES = ['h-20', 'h-24', 'h-16', 'h-28', 'h-24', 'h-32'];

export function SavingsSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3 p-4">
        <SkeletonBlock className="h-4 w-1/4" />
        <SkeletonBlock className="h-8 w-1/2" />
        <View className="flex-row items-end justify-around py-4">
          {BAR_CLASSES.map((className, index) => (
            <SkeletonBlock key={index} className={`w-8 ${className}`} />
          ))}
        </View>
        <SkeletonBlock className="h-4 w-1/2" />
      </Card>
      <SkeletonBlock className="h-6 w-1/2" />
      <SkeletonBlock className="h-32" />
    </Skeleton>
  );
}
