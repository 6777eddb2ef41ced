import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { PictureIntro, type PictureIntroProps } from './PictureIntro';

interface EmptyViewProps extends Omit<PictureIntroProps, 'discSize'> {
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** The empty, locked and permission-denied state of a screen. */
export function EmptyView({ children, ...props }: EmptyViewProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <View
      className={clsx(
        'grow justify-center',
        isShortScreen ? 'gap-4 px-1 py-2' : 'gap-5 px-4 py-6',
      )}
    >
      <PictureIntro discSize={144} {...props} />
      {children ? <View className="gap-2">{children}</View> : null}
    </View>
  );
}
