import { useWindowDimensions } from 'react-native';

import { useIsTextLarge } from './useIsTextLarge';

const SHORT_SCREEN_HEIGHT = 700;

/** Whether a low screen or large text leaves too little height for full-size pictures and headings. */
export function useIsShortScreen(): boolean {
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  return height < SHORT_SCREEN_HEIGHT || isTextLarge;
}
