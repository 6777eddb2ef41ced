import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '../hooks/useIsTextLarge';

/** Lays buttons, fields or cards out at equal widths, or stacks them under large text. */
export function Columns({ children }: { children: ReactNode }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View className={isTextLarge ? 'gap-2.5' : 'flex-row gap-2.5'}>
      {Children.map(children, child => (
        <View className={isTextLarge ? 'flex-none' : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}
