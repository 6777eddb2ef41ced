import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import House from 'lucide-react-native/icons/house';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { BottomFade, FADE_HEIGHT } from '../components/BottomFade';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { TAB_BAR_HEIGHT, useSafeBottom } from '../hooks/useBottomInset';
import { SHADOWS, SPRING } from '../theme/effects';
import type { TabParamList } from './types';

const ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Pantry: Refrigerator,
  Recipes: CookingPot,
  Shopping: ShoppingBasket,
  Settings: UserRound,
};

/** In a narrower tab, a label would overflow the round ends of a pill. */
const MIN_PILL_WIDTH = 64;

function SelectionIndicator({
  index,
  width,
  radiusClass,
}: {
  index: number;
  width: number;
  radiusClass: string;
}) {
  const style = useAnimatedStyle(
    () => ({ transform: [{ translateX: withSpring(index * width, SPRING) }] }),
    [index, width],
  );
  return (
    <Animated.View
      style={[{ position: 'absolute', top: 0, bottom: 0, width }, style]}
    >
      <View className={`flex-1 bg-primary ${radiusClass}`} />
    </Animated.View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = useSafeBottom();
  const [width, setWidth] = useState(0);
  const tabWidth = width / state.routes.length;
  const isNarrow = width > 0 && tabWidth < MIN_PILL_WIDTH;

  return (
    <>
      {/* Hides the content that would show below the floating bar. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottom + TAB_BAR_HEIGHT - FADE_HEIGHT }}
      >
        <BottomFade />
      </View>
      <View
        className={`absolute inset-x-3 border border-border bg-surface p-1 ${isNarrow ? 'rounded-card' : 'rounded-full'}`}
        style={[SHADOWS.floating, { bottom, height: TAB_BAR_HEIGHT }]}
      >
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <SelectionIndicator
              index={state.index}
              width={tabWidth}
              radiusClass={isNarrow ? 'rounded-2xl' : 'rounded-full'}
            />
          )}
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParamList;
            const isSelected = index === state.index;
            const color = isSelected ? 'on-primary' : 'foreground-muted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name, route.params)}
                className="flex-1 items-center justify-center gap-0.5"
              >
                <Icon icon={ICONS[name]} color={color} />
                <Typography
                  variant="badge"
                  color={color}
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={isNarrow && { letterSpacing: -0.3 }}
                >
                  {t(`common.tabs.${name}`)}
                </Typography>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}
