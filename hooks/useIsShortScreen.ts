import { useWindowDimensions } from 'react-native';

import { useIsTextLarge } from './useIsTextLarge';

const SHORT_SCREEN_HEIGHT = 700;

/** Whether pictures and headings must shrink to keep a screen's main action in view, as large text also requires. */
export function useIsShortScreen(): boolean {
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  return height < SHORT_SCREEN_HEIGHT || isTextLarge;
}
