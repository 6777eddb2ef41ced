import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '../hooks/useIsTextLarge';

interface RowContentProps {
  /** A badge or value at the row's end. It moves below `children` when it leaves them too little room. */
  detail: ReactNode;
  children: ReactNode;
}

/** The text of a row, which fills the space between its picture and its controls. */
export function RowContent({ detail, children }: RowContentProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View
        className={`shrink grow ${isTextLarge ? 'basis-full' : 'basis-5/12'}`}
      >
        {children}
      </View>
      {detail}
    </View>
  );
}
