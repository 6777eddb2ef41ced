import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1 ${backgroundClass}`}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Typography variant="badge" color={color} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
