import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

/** The header of a tab: a large title, with `children` as its actions. */
export function PageHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-page py-2">
      <Typography
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </Typography>
      {children}
    </View>
  );
}
