import { View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { Typography } from './Typography';

const AVATAR_TONES: Tone[] = [
  'primary',
  'info',
  'success',
  'warning',
  'danger',
  'neutral',
];

const SIZES = {
  small: { className: 'h-7 w-7', variant: 'badge' },
  medium: { className: 'h-11 w-11', variant: 'button' },
  large: { className: 'h-14 w-14', variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  /** The member's index in their group, which selects the colour. */
  memberIndex?: number;
  size?: keyof typeof SIZES;
}

export function Avatar({
  name,
  memberIndex = 0,
  size = 'medium',
}: AvatarProps) {
  const { color, backgroundClass } =
    TONES[AVATAR_TONES[memberIndex % AVATAR_TONES.length] ?? 'neutral'];
  const { className, variant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className} ${backgroundClass}`}
    >
      <Typography variant={variant} color={color} allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Typography>
    </View>
  );
}
