import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;

const CONTENT_GAP = 16;

/** Returns the distance between the bottom of the screen and the lowest control. */
export function useSafeBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, CONTENT_GAP);
}

/** Returns the padding that keeps content clear of the home indicator and, in a tab, of the tab bar. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeBottom() + (isInTab ? TAB_BAR_HEIGHT + CONTENT_GAP : 0);
}
