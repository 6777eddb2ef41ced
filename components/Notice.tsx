import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  /** `TextButton`s below the message. */
  children?: ReactNode;
}

export function Notice({ icon, tone, message, children }: NoticeProps) {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`rounded-input px-3.5 ${backgroundClass}`}
    >
      <View className="flex-row items-center gap-3 py-3">
        <Icon icon={icon} size={18} color={color} />
        <Typography variant="caption" className="flex-1">
          {message}
        </Typography>
      </View>
      {children ? (
        <View className="-mt-3 flex-row flex-wrap justify-end gap-x-5">
          {children}
        </View>
      ) : null}
    </View>
  );
}
