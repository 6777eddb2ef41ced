import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, useColors, type ColorName, type Tone } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
}: IconProps) {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={isFilled ? value : 'none'} />
    </View>
  );
}

export function IconTile({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${TONES[tone].backgroundClass}`}
    >
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
